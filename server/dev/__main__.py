"""`python -m dev`: the API and the worker on the sample region, with a local mail sink."""

import signal
import sys
from contextlib import suppress
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.mail_sink import run_mail_sink
from dev.network import LOOPBACK_HOST
from dev.processes import run_pinward
from pinward.command_errors import report_command_errors
from pinward.health.service import probe_redis
from pinward.logs import LOG_CONFIG
from pinward.resources import Resources, create_resources

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="PINWARD_HOST")] = LOOPBACK_HOST,
    port: Annotated[int, typer.Option(envvar="PINWARD_PORT")] = 8000,
    data_directory: Annotated[Path, typer.Option(envvar="PINWARD_DATA_DIRECTORY")] = DATA_DIRECTORY,
    database_url: Annotated[str, typer.Option(envvar="DATABASE_URL")] = "postgresql:///pinward_dev",
    redis_url: Annotated[str, typer.Option(envvar="REDIS_URL")] = "redis://localhost:6379/0",
) -> None:
    """Run the development server until SIGINT or SIGTERM."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), report_command_errors(), run_mail_sink() as mail_sink:
        settings = mail_sink.build_settings(
            database_url=database_url,
            redis_url=redis_url,
            data_directory=data_directory,
        )
        resources = create_resources(settings)
        prepare_services(resources)
        local_host = LOOPBACK_HOST if host == "0.0.0.0" else host
        app = create_dev_app(resources, mail_sink, f"http://{local_host}:{port}")
        with run_pinward(settings, "worker"):
            typer.echo(f"Starting the API on http://{host}:{port}")
            uvicorn.run(app, host=host, port=port, log_config=LOG_CONFIG, access_log=False)


def prepare_services(resources: Resources) -> None:
    """Exit with a one-line message if PostgreSQL or Redis is unavailable."""
    try:
        prepare_database(resources.settings.database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unavailable. Start it or set DATABASE_URL. ({cause})")
    if probe_redis(resources.redis) == "down":
        sys.exit("Redis is unavailable. Start it or set REDIS_URL.")


if __name__ == "__main__":
    typer.run(run_dev_server)
