from dataclasses import replace

import httpx
import pytest
from pydantic import SecretStr

from relay.cloud.cloudkit import CloudKitProvider
from relay.errors import (
    ForbiddenError,
    ProviderFailureError,
    RateLimitedError,
    ServiceUnavailableError,
    StorageFullError,
    UnauthorizedError,
)
from tests.support.fake_cloudkit import CONFIG, FakeZone, build_error

ERROR_CASES = [
    ("AUTHENTICATION_REQUIRED", UnauthorizedError),
    ("ACCESS_DENIED", ForbiddenError),
    ("QUOTA_EXCEEDED", StorageFullError),
    ("THROTTLED", RateLimitedError),
    ("TRY_AGAIN_LATER", ServiceUnavailableError),
    ("INTERNAL_ERROR", ProviderFailureError),
    ("BAD_REQUEST", ProviderFailureError),
]


@pytest.fixture
def provider(cloudkit):
    return cloudkit.create_provider(None, cloudkit.issue_token("alice"))


def create_provider_with_handler(handle_request, token="token"):
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    return CloudKitProvider(CONFIG, http_client, token)


async def test_a_used_token_is_refused(cloudkit, provider):
    used_token = provider.token
    await provider.identify_account()

    with pytest.raises(UnauthorizedError):
        await cloudkit.create_provider(None, used_token).identify_account()


async def test_adopts_the_next_token_from_an_error_response(cloudkit, provider):
    cloudkit.throttle_requests()
    with pytest.raises(RateLimitedError):
        await provider.identify_account()
    cloudkit.request_error = None

    assert await provider.identify_account() == "_alice"


@pytest.mark.parametrize(("code", "expected_error"), ERROR_CASES)
async def test_translates_a_top_level_error(cloudkit, provider, code, expected_error):
    cloudkit.request_error = build_error(code)

    with pytest.raises(expected_error, match=code):
        await provider.list_batches()


@pytest.mark.parametrize(("code", "expected_error"), ERROR_CASES)
async def test_translates_an_error_inside_a_200(cloudkit, provider, code, expected_error):
    cloudkit.write_error = build_error(code, recordName="batch-1")

    with pytest.raises(expected_error, match=code):
        await provider.write_batch(b"{}")


async def test_forwards_retry_after(cloudkit, provider):
    cloudkit.request_error = build_error("THROTTLED", retryAfter=42)

    with pytest.raises(RateLimitedError) as raised:
        await provider.list_batches()

    assert raised.value.get_headers() == {"Retry-After": "42"}


async def test_logs_a_wrong_api_token_for_the_operator(cloudkit, caplog):
    config = replace(CONFIG, api_token=SecretStr("wrong"))
    provider = CloudKitProvider(config, cloudkit.http_client, cloudkit.issue_token("alice"))

    with pytest.raises(UnauthorizedError):
        await provider.identify_account()

    assert "CLOUDKIT_API_TOKEN" in caplog.text


async def test_writes_when_another_device_creates_the_zone_first(cloudkit):
    def handle_request(request):
        if request.url.path.endswith("zones/modify"):
            cloudkit.zones["alice", "Sync"] = FakeZone()
        return cloudkit.handle_request(request)

    provider = create_provider_with_handler(handle_request, cloudkit.issue_token("alice"))

    assert await provider.has_batch(await provider.write_batch(b"{}"))


async def test_reads_the_caller_from_an_array():
    body = {"users": [{"userRecordName": "_alice"}]}
    provider = create_provider_with_handler(lambda _: httpx.Response(200, json=body))

    assert await provider.identify_account() == "_alice"


async def test_a_top_level_zone_not_found_is_an_empty_list():
    body = build_error("ZONE_NOT_FOUND")
    provider = create_provider_with_handler(lambda _: httpx.Response(404, json=body))

    assert await provider.list_batches() == []


@pytest.mark.parametrize(
    ("status", "text"), [(200, '{"records":[]}'), (502, "<html>"), (500, "{}")]
)
async def test_an_unconfirmed_write_is_a_failure(status, text):
    provider = create_provider_with_handler(lambda _: httpx.Response(status, text=text))

    with pytest.raises(ProviderFailureError):
        await provider.write_batch(b"{}")
