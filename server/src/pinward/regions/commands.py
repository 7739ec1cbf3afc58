"""Commands that import, list and remove regions."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

import rich
import typer
from rich.progress import Progress, SpinnerColumn, TextColumn, TimeElapsedColumn
from rich.table import Table

from pinward.regions.importer import RegionInput, import_region
from pinward.regions.sources import resolve_source
from pinward.regions.versions import delete_region, parse_region_name
from pinward.resources import load_resources

app = typer.Typer()


def parse_time_zone(name: str) -> ZoneInfo:
    for key in available_timezones():
        if key.casefold() == name.casefold():
            return ZoneInfo(key)
    raise typer.BadParameter(f"must be an IANA time zone such as Europe/Helsinki, got {name!r}")


@contextmanager
def show_progress() -> Iterator[Callable[[str], None]]:
    """Yield a function that completes the running step and starts the next."""
    progress = Progress(
        SpinnerColumn(finished_text="✓"),
        TextColumn("{task.description}", markup=False),
        TimeElapsedColumn(),
    )
    if not progress.console.is_terminal:
        yield typer.echo
        return

    def complete_steps() -> None:
        for task_id in progress.task_ids:
            progress.update(task_id, completed=1)

    def start_step(description: str) -> None:
        complete_steps()
        progress.add_task(description, total=1)

    with progress:
        yield start_step
        complete_steps()


@app.command("import-region")
def run_import(
    name: Annotated[str, typer.Argument(callback=parse_region_name)],
    osm: Annotated[str, typer.Option(help="File or URL of an OpenStreetMap extract (.osm.pbf).")],
    timezone: Annotated[
        ZoneInfo, typer.Option(parser=parse_time_zone, metavar="ZONE", help="IANA time zone.")
    ],
    boundary: Annotated[
        str | None,
        typer.Option(help="File or URL of a PBF with the country's boundary relation."),
    ] = None,
    gtfs: Annotated[
        list[str] | None, typer.Option(help="File or URL of a GTFS feed. Repeatable.")
    ] = None,
) -> None:
    """Build a region. It replaces the region of the same name atomically."""
    resources = load_resources()
    with TemporaryDirectory() as download_directory, show_progress() as report_progress:

        def resolve_path(source: str) -> Path:
            return resolve_source(source, Path(download_directory), report_progress)

        region_input = RegionInput(
            name=name,
            osm_path=resolve_path(osm),
            time_zone=timezone,
            boundary_path=resolve_path(boundary) if boundary else None,
            gtfs_paths=[resolve_path(source) for source in gtfs or []],
        )
        import_region(resources, region_input, report_progress)
    typer.echo(f"Imported region {name}.")


@app.command("list-regions")
def list_regions() -> None:
    """List the regions, in the order in which requests try them."""
    table = Table("Name", "Time zone", "Imported (UTC)", "South, west, north, east", box=None)
    for region in load_resources().regions.list_regions():
        bounds = ", ".join(f"{degrees:.2f}" for _, degrees in region.bounds)
        table.add_row(region.name, region.time_zone.key, f"{region.imported_at:%F %R}", bounds)
    rich.print(table if table.rows else "No regions. Add one with `pinward import-region`.")


@app.command("remove-region")
def remove_region(name: str) -> None:
    """Delete a region's routing graph, timetable, addresses and feed settings."""
    delete_region(load_resources(), name)
    typer.echo(f"Removed region {name}.")
