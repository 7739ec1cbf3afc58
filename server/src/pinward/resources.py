"""The connections and data that API processes, workers and commands share."""

from dataclasses import dataclass
from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from pinward.clock import Clock, get_system_time
from pinward.database import create_database_engine
from pinward.regions.registry import RegionRegistry
from pinward.settings import Settings

# No request depends on Redis, so an outage must cost each request little time.
REDIS_TIMEOUT_SECONDS = 0.25


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: Engine
    session_factory: sessionmaker[Session]
    redis: Redis
    regions: RegionRegistry
    clock: Clock

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()


def create_resources(settings: Settings, clock: Clock = get_system_time) -> Resources:
    """Create resources without connecting; each connection opens on first use."""
    engine = create_database_engine(settings.database_url)
    return Resources(
        settings=settings,
        engine=engine,
        session_factory=sessionmaker(engine, expire_on_commit=False),
        redis=Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        ),
        regions=RegionRegistry(settings.data_directory),
        clock=clock,
    )


@cache
def load_resources() -> Resources:
    """Return this process's resources, configured from the environment."""
    return create_resources(Settings())
