"""Moving-window request counters in Redis."""

import hashlib
import logging
import math
import time
from dataclasses import dataclass

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import RedisError

from pinward.errors import ApiError
from pinward.resources import Resources

logger = logging.getLogger(__name__)

OUTAGE_RETRY_SECONDS = 30


@dataclass(frozen=True)
class RateLimit:
    """A limit such as `rate="10/hour"`. While Redis is down, `fails_open` allows each request."""

    name: str
    rate: str
    fails_open: bool


class RateLimiter:
    def __init__(self, resources: Resources) -> None:
        storage = RedisStorage(resources.settings.redis_url, resources.redis.connection_pool)
        self._strategy = MovingWindowRateLimiter(storage)

    def enforce(self, limit: RateLimit, key: str) -> None:
        """Count one request for `key`. Raise ApiError when it exceeds `limit`."""
        rate = parse(limit.rate)
        key_hash = hashlib.sha256(f"{limit.name}:{key}".encode()).hexdigest()
        try:
            if self._strategy.hit(rate, limit.name, key_hash):
                return
            reset_time = self._strategy.get_window_stats(rate, limit.name, key_hash).reset_time
        except RedisError as error:
            logger.warning("Rate limit %s is unavailable: %s", limit.name, type(error).__name__)
            if limit.fails_open:
                return
            raise ApiError(
                "service_unavailable", "The rate limiter is unavailable", OUTAGE_RETRY_SECONDS
            ) from error
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        raise ApiError("rate_limited", f"{limit.name} is limited to {rate}", retry_after_seconds)
