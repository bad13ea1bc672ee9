import httpx
import pytest

from relay.cloud.http import create_http_client, send_request
from relay.errors import ProviderFailureError

REQUEST = httpx.Request("GET", "https://cloud.test/?token=private")


@pytest.mark.parametrize("error_type", [httpx.ReadTimeout, httpx.ConnectError])
async def test_a_transport_error_is_reported_without_the_url(error_type):
    def raise_error(request):
        raise error_type(str(request.url))

    with pytest.raises(ProviderFailureError) as raised:
        await send_request(httpx.AsyncClient(transport=httpx.MockTransport(raise_error)), REQUEST)

    assert str(raised.value) == f"Request to host=cloud.test failed with {error_type.__name__}"


async def test_the_shared_client_stores_no_cookie():
    response = httpx.Response(200, headers={"Set-Cookie": "session=alice"}, request=REQUEST)

    async with create_http_client() as http_client:
        http_client.cookies.extract_cookies(response)

        assert "Cookie" not in http_client.build_request("GET", REQUEST.url).headers
