"""The /sync/events WebSocket."""

import asyncio
from contextlib import suppress
from typing import Literal

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from relay.api_model import ApiModel
from relay.background import run_in_background
from relay.dependencies import ResourcesDep, admit_caller
from relay.errors import RelayError, UnauthorizedError

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_OFFSET = 4000

router = APIRouter()


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    token: str


@router.websocket("/sync/events")
async def stream_events(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            caller = await admit_caller(resources, await _receive_token(websocket))
        except RelayError as error:
            await websocket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)
            return

        with resources.change_broker.subscribe_to_account(caller.account_key) as change_event:
            await websocket.send_json({"type": "ready"})
            async with run_in_background(_send_changes(websocket, change_event)):
                # A disconnect or a second message ends the stream.
                await websocket.receive()


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return AuthenticateMessage.model_validate_json(await websocket.receive_text()).token
    except (TimeoutError, ValidationError, KeyError):  # KeyError: a binary frame has no text.
        raise UnauthorizedError("Expected an authenticate message") from None


async def _send_changes(websocket: WebSocket, change_event: asyncio.Event) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await change_event.wait()
            change_event.clear()
            await websocket.send_json({"type": "changed"})
