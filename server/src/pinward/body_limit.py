"""ASGI middleware that refuses oversized request bodies with an ErrorResponse.

Starlette's RequestBodyLimitMiddleware answers in plain text, which clients cannot parse.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEBIBYTE = 1024 * 1024
DEFAULT_MAX_BYTES = 128 * 1024
MAX_BYTES_BY_PATH = {
    "/route": MEBIBYTE,
    "/sync": 2 * MEBIBYTE,
    "/feedback/with-screenshot": 10 * MEBIBYTE,
}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = _limit_body(scope, receive)
        await self._app(scope, receive, send)


def _limit_body(scope: Scope, receive: Receive) -> Receive:
    """Check Content-Length before the first read, and a chunked body after each chunk."""
    max_bytes = MAX_BYTES_BY_PATH.get(scope["path"], DEFAULT_MAX_BYTES)
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes:
            # FastAPI turns any other exception type into a 400 while it reads a body.
            raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_size(declared_bytes)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit
