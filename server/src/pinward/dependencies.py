"""FastAPI dependencies that every router can use.

The getters are coroutines because FastAPI would run a plain function in a worker thread.
"""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from pinward.rate_limits.dependencies import RateLimiterDependency, limit_by_address
from pinward.rate_limits.limiter import RateLimit
from pinward.resources import Resources
from pinward.thread_pool import BoundedThreadPool


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_routing_pool(connection: HTTPConnection) -> BoundedThreadPool:
    routing_pool: BoundedThreadPool = connection.app.state.routing_pool
    return routing_pool


async def get_database_pool(connection: HTTPConnection) -> BoundedThreadPool:
    database_pool: BoundedThreadPool = connection.app.state.database_pool
    return database_pool


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
RoutingPoolDependency = Annotated[BoundedThreadPool, Depends(get_routing_pool)]
DatabasePoolDependency = Annotated[BoundedThreadPool, Depends(get_database_pool)]


def open_session(resources: ResourcesDependency) -> Iterator[Session]:
    """Yield a session that rolls back whatever the route has not committed."""
    with resources.session_factory() as session:
        yield session


SessionDependency = Annotated[Session, Depends(open_session, scope="function")]


async def limit_lookups(
    connection: HTTPConnection, resources: ResourcesDependency, limiter: RateLimiterDependency
) -> None:
    """Apply the per-address limit that routes, addresses and departures share."""
    limit = RateLimit("lookup", f"{resources.settings.lookups_per_minute}/minute", fails_open=True)
    enforce_limit = limit_by_address(limit)
    await enforce_limit(connection, limiter)
