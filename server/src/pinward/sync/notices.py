"""Change notices, fanned out to every API process through one Redis channel."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from pydantic import BaseModel
from redis import Redis, RedisError
from redis.asyncio import Redis as AsyncRedis

from pinward.sync.models import Device

logger = logging.getLogger(__name__)

CHANNEL = "pinward:sync"
RECONNECT_DELAY_SECONDS = 2
HEALTH_CHECK_SECONDS = 30


class Notice(BaseModel):
    collection_id: UUID
    sender_device_id: UUID


def publish_notice(redis: Redis, sender: Device) -> None:
    """Publish if Redis is up. Without the notice, devices get the change at their next sync."""
    notice = Notice(collection_id=sender.collection_id, sender_device_id=sender.id)
    try:
        redis.publish(CHANNEL, notice.model_dump_json())
    except RedisError as error:
        logger.warning("Sync notice was not published: %s", type(error).__name__)


class NoticeDispatcher:
    """Shares one Redis subscription among the WebSockets of this process."""

    def __init__(self) -> None:
        # Collection id -> each subscriber's event -> the subscriber's device id.
        self._subscribers: dict[UUID, dict[asyncio.Event, UUID]] = {}

    @contextmanager
    def subscribe(self, collection_id: UUID, device_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set when another device changes the collection."""
        event = asyncio.Event()
        subscribers = self._subscribers.setdefault(collection_id, {})
        subscribers[event] = device_id
        try:
            yield event
        finally:
            del subscribers[event]
            if not subscribers:
                del self._subscribers[collection_id]

    async def dispatch_forever(self, redis_url: str) -> None:
        while True:
            try:
                await self._read_channel(redis_url)
            except RedisError as error:
                logger.warning("Sync notices are unavailable: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self, redis_url: str) -> None:
        redis = AsyncRedis.from_url(redis_url, health_check_interval=HEALTH_CHECK_SECONDS)
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(CHANNEL)
            while True:
                match await pubsub.get_message(timeout=HEALTH_CHECK_SECONDS):
                    case {"type": "message", "data": data}:
                        self._notify_collection(Notice.model_validate_json(data))
                    case {"type": "subscribe"}:
                        # Redis does not replay what was published before a subscription.
                        self._notify_all()

    def _notify_collection(self, notice: Notice) -> None:
        for event, device_id in self._subscribers.get(notice.collection_id, {}).items():
            if device_id != notice.sender_device_id:
                event.set()

    def _notify_all(self) -> None:
        for subscribers in self._subscribers.values():
            for event in subscribers:
                event.set()
