"""The `pinward` command."""

import json
import os
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from pinward.app import create_app
from pinward.command_errors import report_command_errors
from pinward.logs import LOG_CONFIG
from pinward.regions.commands import app as region_commands
from pinward.settings import Settings, count_routing_threads
from pinward.traffic.commands import app as traffic_commands
from pinward.transit.commands import app as realtime_commands
from pinward.worker import run_worker

# On a busy host, uvicorn's default of 5 s kills each process while it is still importing.
PROCESS_RESPONSE_TIMEOUT_SECONDS = 60
# Longer than a proxy keeps an idle connection, or a request can be sent on one that is closing.
KEEP_ALIVE_SECONDS = 130
# A client sends only its token. The default would buffer 16 MiB before authentication.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(region_commands)
app.add_typer(realtime_commands)
app.add_typer(traffic_commands)


@app.callback()
def prepare_command(context: typer.Context) -> None:
    """Run the Pinward server and manage its data."""
    context.with_resource(report_command_errors())


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    processes: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API."""
    settings = Settings()
    if "routing_threads" not in settings.model_fields_set:
        # Each process reads its settings from the environment that it inherits.
        os.environ["PINWARD_ROUTING_THREADS"] = str(count_routing_threads(processes))
    typer.echo(f"Starting the API on http://{host}:{port}")
    uvicorn.run(
        "pinward.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        timeout_worker_healthcheck=PROCESS_RESPONSE_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=LOG_CONFIG,
        access_log=False,
    )


@app.command("worker")
def start_worker() -> None:
    """Poll feeds and mail feedback. Run one worker on each host."""
    run_worker(Settings())


@app.command("openapi")
def write_openapi(
    output_path: Annotated[Path, typer.Argument(dir_okay=False)] = Path("openapi.json"),
) -> None:
    """Write the API's OpenAPI document. Needs no settings or database."""
    output_path.write_text(json.dumps(create_app().openapi(), indent=2) + "\n")
