"""Moving-window request counters in Redis.

They are read on the event loop, so that a request waits for no thread before it is admitted.
"""

import hmac
import logging
import math
import time
from dataclasses import dataclass

from limits import parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis import RedisError
from redis.asyncio import BlockingConnectionPool

from pinward.errors import ApiError
from pinward.rate_limits.key_secret import load_key_secret
from pinward.resources import Resources

logger = logging.getLogger(__name__)

OUTAGE_RETRY_SECONDS = 30
# Includes the time that a busy event loop takes to read the reply.
REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class RateLimit:
    """A limit such as `rate="10/hour"`. While Redis is down, `fails_open` allows each request."""

    name: str
    rate: str
    fails_open: bool


class RateLimiter:
    def __init__(self, resources: Resources) -> None:
        settings = resources.settings
        self._key_secret = load_key_secret(settings.data_directory)
        self._connection_pool = BlockingConnectionPool.from_url(
            settings.redis_url,
            timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            # The library documents this option, but its annotation omits it.
            connection_pool=self._connection_pool,  # type: ignore[arg-type]
        )
        self._strategy = MovingWindowRateLimiter(storage)
        self._is_redis_down = False

    async def aclose(self) -> None:
        await self._connection_pool.aclose()

    async def enforce(self, limit: RateLimit, key: str) -> None:
        """Count one request for `key`. Raise ApiError when it exceeds `limit`."""
        rate = parse(limit.rate)
        # hmac.digest() releases the GIL, for which the event loop then waits behind each thread.
        key_hash = hmac.new(self._key_secret, f"{limit.name}:{key}".encode(), "sha256").hexdigest()
        try:
            is_allowed = await self._strategy.hit(rate, limit.name, key_hash)
            self._is_redis_down = False
            if is_allowed:
                return
            window = await self._strategy.get_window_stats(rate, limit.name, key_hash)
        except RedisError as error:
            if not self._is_redis_down:
                logger.warning("Rate limits are unavailable: %s", type(error).__name__)
            self._is_redis_down = True
            if limit.fails_open:
                return
            raise ApiError(
                "service_unavailable", "The rate limiter is unavailable", OUTAGE_RETRY_SECONDS
            ) from error
        retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise ApiError("rate_limited", f"{limit.name} is limited to {rate}", retry_after_seconds)
