"""Version order. The app implements the same rule; fixtures/sync/versions.json tests both."""

from relay.sync.batches import StoredRecord


def get_version_key(record: StoredRecord) -> tuple[str, str, bool]:
    """Return a key that is greater for the winning version of one record."""
    return record["updatedAt"], record["revisionId"], record["type"] == "deletionMarker"
