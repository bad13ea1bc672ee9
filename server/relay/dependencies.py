"""FastAPI dependencies."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from relay.auth import Caller
from relay.errors import UnauthorizedError
from relay.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def admit_caller(resources: Resources, bearer_token: str) -> Caller:
    """Authenticate the token and count the request against the account's rate limit."""
    caller = await resources.authenticator.authenticate_token(bearer_token)
    await resources.rate_limiter.count_request(caller.account_key)
    return caller


async def get_caller(resources: ResourcesDep, credentials: Credentials) -> Caller:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return await admit_caller(resources, credentials.credentials)


CallerDep = Annotated[Caller, Depends(get_caller)]
