"""The tables of the batch index. They hold no record content and no credential."""

from datetime import datetime

from sqlmodel import Field, SQLModel, UniqueConstraint


class CloudAccount(SQLModel, table=True):
    __tablename__ = "cloud_account"

    key: str = Field(primary_key=True)
    """An HMAC of the provider name and the provider's account id."""
    epoch: str
    last_committed_at: datetime
    """An upper bound of every cursor issued in this epoch, also after its batch is compacted."""
    small_batch_count: int = 0
    """Small batches indexed since the last compaction."""
    verified_at: datetime
    compacted_at: datetime
    compaction_requested_at: datetime | None = None


class Batch(SQLModel, table=True):
    __table_args__ = (UniqueConstraint("account_key", "object_id"),)

    account_key: str = Field(primary_key=True, foreign_key="cloud_account.key", ondelete="CASCADE")
    committed_at: datetime = Field(primary_key=True)
    object_id: str
    byte_size: int
