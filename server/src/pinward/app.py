"""The FastAPI application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, closing
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from pinward.body_limit import BodyLimitMiddleware
from pinward.error_handlers import register_error_handlers
from pinward.errors import describe_errors
from pinward.feedback.router import router as feedback_router
from pinward.geocoding.router import router as geocoding_router
from pinward.health.router import router as health_router
from pinward.rate_limits.limiter import RateLimiter
from pinward.resources import Resources, load_resources
from pinward.routing.router import router as routing_router
from pinward.sync.router import router as sync_router
from pinward.thread_pool import BoundedThreadPool
from pinward.transit.router import router as transit_router
from pinward.transit.store import warm_up_transit

ROUTERS = [
    routing_router,
    geocoding_router,
    sync_router,
    health_router,
    transit_router,
    feedback_router,
]


def create_app(resources: Resources | None = None) -> FastAPI:
    """Create the API. Without `resources`, it loads them from the environment at startup."""
    app = FastAPI(
        title="Pinward",
        version=version("pinward"),
        lifespan=lambda app: run_lifespan(app, resources or load_resources()),
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses=describe_errors(
            "invalid_request",
            "payload_too_large",
            "rate_limited",
            "internal_error",
            "service_unavailable",
        ),
        # The documentation pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    if resources is None:
        # Each full collection would otherwise pause all requests to scan the imported modules.
        gc.freeze()
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI, resources: Resources) -> AsyncIterator[None]:
    settings, state = resources.settings, app.state
    state.resources = resources
    state.rate_limiter = RateLimiter(resources)
    state.routing_pool = BoundedThreadPool(
        "routing", settings.routing_threads, settings.routing_queue_size
    )
    state.database_pool = BoundedThreadPool(
        "database", settings.database_threads, settings.database_queue_size
    )
    warm_up_transit(resources.regions.list_regions())
    with closing(resources), closing(state.routing_pool), closing(state.database_pool):
        async with aclosing(state.rate_limiter):
            yield
