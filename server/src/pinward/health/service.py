"""Probes of PostgreSQL and Redis, and the age of each region's data."""

from datetime import datetime

from redis import Redis, RedisError
from sqlalchemy import Engine, select
from sqlalchemy.exc import SQLAlchemyError

from pinward.database import Base
from pinward.health.schemas import Health, RegionHealth, ServiceState
from pinward.regions.region import Region
from pinward.resources import Resources
from pinward.traffic.status import describe_traffic_sources
from pinward.transit.health import describe_transit_health


def check_health(resources: Resources) -> Health:
    database = _probe_database(resources.engine)
    redis = probe_redis(resources.redis)
    now = resources.clock()
    return Health(
        status="ok" if database == redis == "up" else "degraded",
        database=database,
        redis=redis,
        regions=[describe_region(region, now) for region in resources.regions.list_regions()],
    )


def describe_region(region: Region, now: datetime) -> RegionHealth:
    return RegionHealth(
        name=region.name,
        bounds=region.bounds,
        time_zone=region.time_zone.key,
        imported_at=region.imported_at,
        map_data_age_days=(now - region.map_data_at).days if region.map_data_at else None,
        transit=describe_transit_health(region, now),
        traffic_sources=describe_traffic_sources(region, now),
    )


def probe_redis(redis: Redis) -> ServiceState:
    try:
        redis.ping()
    except RedisError:
        return "down"
    return "up"


def _probe_database(engine: Engine) -> ServiceState:
    """Name every column, so that a database that is not migrated counts as down."""
    query = select(*(select(table).limit(0).exists() for table in Base.metadata.sorted_tables))
    try:
        with engine.connect() as connection:
            connection.execute(query)
    except SQLAlchemyError:
        return "down"
    return "up"
