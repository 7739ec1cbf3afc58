"""The WebSocket that tells a device to sync. It carries no pin data."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from pinward.dependencies import ResourcesDependency
from pinward.resources import Resources
from pinward.sync.authentication import find_device
from pinward.sync.models import Device
from pinward.sync.notices import NoticeDispatcher
from pinward.sync.schemas import SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 5
UNAUTHORIZED_CLOSE_CODE = 4401


@asynccontextmanager
async def run_dispatcher(app: FastAPI) -> AsyncIterator[None]:
    dispatcher = NoticeDispatcher()
    app.state.notice_dispatcher = dispatcher
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(dispatcher.dispatch_forever, app.state.resources.settings.redis_url)
        yield
        tasks.cancel_scope.cancel()


router = APIRouter(lifespan=run_dispatcher)


@router.websocket("/sync/notices")
async def stream_notices(websocket: WebSocket, resources: ResourcesDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, 'Expected {"token": "..."}')
            return
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(serve_device, websocket, resources, token)
            # The client sends nothing after its token, so the next event is its disconnection.
            await websocket.receive()
            tasks.cancel_scope.cancel()


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return SocketAuthentication.model_validate_json(message.get("text") or "").token


async def serve_device(websocket: WebSocket, resources: Resources, token: str) -> None:
    try:
        await send_notices_until_revoked(websocket, resources, token)
    except SQLAlchemyError:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable")
    else:
        await websocket.close(UNAUTHORIZED_CLOSE_CODE, "The token is unknown or revoked")


async def send_notices_until_revoked(
    websocket: WebSocket, resources: Resources, token: str
) -> None:
    """Send one notice at once, for changes before the connection, and then one per change."""

    def load_device() -> Device | None:
        with resources.session_factory() as session:
            return find_device(session, token)

    device = await run_in_threadpool(load_device)
    if device is None:
        return
    dispatcher: NoticeDispatcher = websocket.app.state.notice_dispatcher
    with dispatcher.subscribe(device.collection_id, device.id) as change_event:
        while await run_in_threadpool(load_device):
            await websocket.send_json({"type": "sync"})
            await change_event.wait()
            change_event.clear()
