"""FastAPI dependencies of the sync routes."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pinward.rate_limits.dependencies import RateLimiterDependency
from pinward.rate_limits.limiter import RateLimit

DEVICE_REQUEST_LIMIT = RateLimit("device_requests", "300/minute", fails_open=True)


async def get_token(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    limiter: RateLimiterDependency,
) -> str:
    """Return the unverified token.

    Each route authenticates it in its own thread. A dependency that did so would hold a database
    connection and a row lock while the route waits for a thread.
    """
    await limiter.enforce(DEVICE_REQUEST_LIMIT, credentials.credentials)
    return credentials.credentials


TokenDependency = Annotated[str, Depends(get_token)]
