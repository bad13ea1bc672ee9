"""Resolves a bearer token to a cloud account."""

import re
from dataclasses import dataclass

import httpx
from pydantic import SecretStr

from relay.cloud.provider import CloudProvider, CloudProviders
from relay.crypto import derive_account_key
from relay.errors import UnauthorizedError

# The platform token is forwarded in a header or a URL, so it must be bounded, printable ASCII.
BEARER_TOKEN_PATTERN = re.compile(r"(?P<provider>[a-z]+)\.(?P<token>[ -~]{0,8191}[!-~])")


@dataclass(frozen=True)
class Caller:
    """An authenticated cloud account, and access to its storage."""

    account_key: str
    provider_name: str
    cloud: CloudProvider

    def get_bearer_token(self) -> str:
        """Return the bearer token that is valid after the provider calls made so far."""
        return f"{self.provider_name}.{self.cloud.token}"


@dataclass(frozen=True)
class Authenticator:
    secret_key: SecretStr
    cloud_providers: CloudProviders
    http_client: httpx.AsyncClient

    async def authenticate_token(self, bearer_token: str) -> Caller:
        match = BEARER_TOKEN_PATTERN.fullmatch(bearer_token)
        if match is None or match["provider"] not in self.cloud_providers:
            raise UnauthorizedError(
                "Expected a bearer token <provider>.<platform token> "
                f"with provider in {sorted(self.cloud_providers)}"
            )
        provider_name = match["provider"]
        cloud = self.cloud_providers[provider_name](self.http_client, match["token"])
        account_id = await cloud.identify_account()
        account_key = derive_account_key(self.secret_key, provider_name, account_id)
        return Caller(account_key, provider_name, cloud)
