"""HTTP plumbing shared by the providers. It keeps tokens and content out of logs and errors."""

import logging
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from relay.errors import ProviderFailureError

# Below the app's 15 s timeout, so that the app receives the relay's error.
PROVIDER_TIMEOUT_SECONDS = 10

ModelT = TypeVar("ModelT", bound=BaseModel)


def create_http_client() -> httpx.AsyncClient:
    # These loggers print URLs and response headers, and both carry CloudKit tokens.
    for logger_name in ("httpx", "httpcore"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    # All accounts share the client, so it must store no cookie.
    cookies = CookieJar(DefaultCookiePolicy(allowed_domains=[]))
    return httpx.AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS, cookies=cookies)


async def send_request(http_client: httpx.AsyncClient, request: httpx.Request) -> httpx.Response:
    try:
        return await http_client.send(request)
    except httpx.HTTPError as error:
        message = f"Request to host={request.url.host} failed with {type(error).__name__}"
        raise ProviderFailureError(message) from None


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise ProviderFailureError(
            f"Response from host={response.url.host} with status={response.status_code} "
            f"is not a valid {model.__name__}"
        ) from None
