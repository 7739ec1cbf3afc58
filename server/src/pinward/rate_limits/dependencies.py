"""FastAPI dependencies that apply rate limits."""

from collections.abc import Awaitable, Callable
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pinward.rate_limits.limiter import RateLimit, RateLimiter

# One IPv6 subscriber controls a whole network of this prefix length.
IPV6_PREFIX_LENGTH = 64


async def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    limiter: RateLimiter = connection.app.state.rate_limiter
    return limiter


RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]


def build_address_key(host: str) -> str:
    """Return the network of an IPv6 `host`, and any other `host` unchanged."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


def limit_by_address(limit: RateLimit) -> Callable[[HTTPConnection, RateLimiter], Awaitable[None]]:
    """Return a dependency that applies `limit` to each client address."""

    async def enforce_limit(connection: HTTPConnection, limiter: RateLimiterDependency) -> None:
        host = connection.client.host if connection.client else "unknown"
        await limiter.enforce(limit, build_address_key(host))

    return enforce_limit
