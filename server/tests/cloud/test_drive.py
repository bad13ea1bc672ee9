import pytest

from relay.errors import (
    ForbiddenError,
    ProviderFailureError,
    RateLimitedError,
    ServiceUnavailableError,
    StorageFullError,
    UnauthorizedError,
)


@pytest.fixture
def provider(drive):
    return drive.create_provider(None, drive.issue_token("alice"))


async def test_refuses_a_token_issued_to_another_app(drive):
    token = drive.issue_token("alice", client_id="other.apps.googleusercontent.com")

    with pytest.raises(UnauthorizedError, match="audience"):
        await drive.create_provider(None, token).identify_account()


async def test_refuses_a_token_without_the_app_data_scope(drive):
    token = drive.issue_token("alice", scope="openid email")

    with pytest.raises(ForbiddenError, match="scope"):
        await drive.create_provider(None, token).identify_account()


async def test_validates_a_repeated_token_once(drive, provider):
    await provider.identify_account()
    drive.request_count = 0

    await drive.create_provider(None, provider.token).identify_account()

    assert drive.request_count == 0


async def test_an_incomplete_list_is_a_failure(drive, provider):
    drive.is_search_incomplete = True

    with pytest.raises(ProviderFailureError, match="incompleteSearch"):
        await provider.list_batches()


@pytest.mark.parametrize(
    ("status", "reason", "expected_error"),
    [
        (400, "badRequest", ProviderFailureError),
        (401, "authError", UnauthorizedError),
        (403, "insufficientPermissions", ForbiddenError),
        (403, "domainPolicy", ForbiddenError),
        (403, "userRateLimitExceeded", RateLimitedError),
        (403, "rateLimitExceeded", RateLimitedError),
        (403, "storageQuotaExceeded", StorageFullError),
        (403, "downloadQuotaExceeded", ServiceUnavailableError),
        (403, "dailyLimitExceeded", ServiceUnavailableError),
        (403, "accessNotConfigured", ProviderFailureError),
        (429, "rateLimitExceeded", RateLimitedError),
        (500, "backendError", ProviderFailureError),
        (503, "backendError", ServiceUnavailableError),
    ],
)
async def test_translates_an_error(drive, provider, status, reason, expected_error):
    drive.request_error = (status, reason)

    with pytest.raises(expected_error):
        await provider.has_batch("file-id")
