"""Fixtures on real PostgreSQL and Redis servers.

Each run creates its own database on the server of TEST_DATABASE_URL and empties the Redis index
of TEST_REDIS_URL.
"""

import os
import shutil
import socket
from contextlib import closing
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partial
from zoneinfo import ZoneInfo

import pytest
from fastapi.testclient import TestClient
from redis import Redis
from typer.testing import CliRunner

from dev.database import create_temporary_database
from dev.processes import build_environment
from pinward import cli
from pinward.app import create_app
from pinward.database import Base, create_database_engine
from pinward.regions.importer import RegionInput, import_region
from pinward.regions.registry import RegionRegistry
from pinward.resources import create_resources, load_resources
from pinward.settings import Settings
from tests.feeds.feed_server import run_feed_server
from tests.town import build_town

SERVER_URL = os.environ.get("TEST_DATABASE_URL") or os.environ.get("DATABASE_URL", "postgresql://")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/15")


@dataclass
class ManualClock:
    now: datetime = datetime(2027, 1, 8, 10, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(SERVER_URL) as url:
        yield url


@pytest.fixture(scope="session")
def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(shared_engine):
    """An engine on the test database, with every table empty."""
    with shared_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return shared_engine


@pytest.fixture
def redis_client():
    with Redis.from_url(REDIS_URL) as redis:
        redis.flushdb()
        yield redis


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def data_directory(tmp_path):
    return tmp_path / "data"


@pytest.fixture
def settings(database_url, data_directory):
    return Settings(database_url=database_url, redis_url=REDIS_URL, data_directory=data_directory)


@pytest.fixture
def resources(settings, clock, engine, redis_client):
    with closing(create_resources(settings, clock)) as resources:
        yield resources


@pytest.fixture
def closed_port():
    """A reserved loopback port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def resources_without_redis(settings, clock, engine, closed_port):
    settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{closed_port}"})
    with closing(create_resources(settings, clock)) as resources:
        yield resources


@pytest.fixture
def resources_without_database(settings, clock, redis_client, closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/pinward"
    settings = settings.model_copy(update={"database_url": database_url})
    with closing(create_resources(settings, clock)) as resources:
        yield resources


@pytest.fixture
def session(resources):
    with resources.session_factory() as session:
        yield session


@pytest.fixture
def app(resources):
    return create_app(resources)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def process_environment(settings, clock, engine, monkeypatch):
    """Make load_resources(), which commands and tasks call, use the test's settings and clock."""
    for variable, value in (build_environment(settings) | {"COLUMNS": "200"}).items():
        monkeypatch.setenv(variable, value)
    monkeypatch.setattr(
        "pinward.resources.create_resources", partial(create_resources, clock=clock)
    )
    yield
    load_resources.cache_clear()


@pytest.fixture
def run_command(process_environment):
    return partial(CliRunner().invoke, cli.app, catch_exceptions=False)


@pytest.fixture
def import_osm(resources):
    def import_osm(osm_path, name="town", time_zone="Europe/Helsinki", **options):
        region_input = RegionInput(name, osm_path, ZoneInfo(time_zone), **options)
        return import_region(resources, region_input, report_progress=print)

    return import_osm


@pytest.fixture
def feed_server():
    with run_feed_server() as server:
        yield server


@pytest.fixture(scope="session")
def town_osm_path(tmp_path_factory):
    return build_town().write(tmp_path_factory.mktemp("osm") / "town.osm.pbf")


@pytest.fixture(scope="session")
def town_template(database_url, town_osm_path, tmp_path_factory):
    """A data directory with the town imported. Tests modify only copies of it."""
    directory = tmp_path_factory.mktemp("town")
    settings = Settings(database_url=database_url, redis_url=REDIS_URL, data_directory=directory)
    region_input = RegionInput("town", town_osm_path, ZoneInfo("Europe/Helsinki"))
    with closing(create_resources(settings, ManualClock())) as resources:
        import_region(resources, region_input, report_progress=print)
    return directory


@pytest.fixture
def town(town_template, data_directory):
    """The town's routing graph, served from this test's data directory."""
    shutil.copytree(town_template, data_directory, symlinks=True, dirs_exist_ok=True)
    return RegionRegistry(data_directory).find_region("town")
