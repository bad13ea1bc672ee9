"""The uvicorn options of the production and dev entries."""

import logging

import uvicorn
from fastapi import FastAPI

MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 15


def run_server(app: FastAPI, host: str, port: int) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    print(f"Starting the relay on http://{host}:{port}", flush=True)
    uvicorn.run(
        app,
        host=host,
        port=port,
        # Lower levels log client addresses and WebSocket frames, which contain tokens.
        log_level="warning",
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
