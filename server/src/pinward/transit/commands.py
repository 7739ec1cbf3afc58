"""Commands that manage a region's GTFS-Realtime sources."""

from typing import Annotated

import typer

from pinward.feeds.arguments import HeadersOption, RegionArgument
from pinward.feeds.endpoint import parse_endpoint
from pinward.resources import load_resources
from pinward.transit.realtime.polling import RealtimeSource, open_source_store, poll_source
from pinward.transit.store import get_transit_store

app = typer.Typer(name="realtime", help="Manage GTFS-Realtime sources.", no_args_is_help=True)


@app.command("add")
def add_source(
    region: RegionArgument,
    name: str,
    url: Annotated[str, typer.Option(help="Address of a TripUpdates feed.")],
    header: HeadersOption = None,
    feed: Annotated[
        str | None, typer.Option(help="Name of the GTFS feed, if the region has several.")
    ] = None,
) -> None:
    """Poll a source once and, if that succeeds, save it. Replaces a source of the same name."""
    now = load_resources().clock()
    source = RealtimeSource(endpoint=parse_endpoint(url, header or []), feed_name=feed)
    update_count, snapshot = poll_source(region, name, source, now)
    open_source_store(region).save_source(name, source)
    typer.echo(f"Added {name}: {len(snapshot.updates)} of {update_count} trip updates match.")
    if not snapshot.is_fresh(now.timestamp()):
        typer.echo("Warning: the feed's timestamp is stale, so its updates are not applied.")


@app.command("list")
def list_sources(region: RegionArgument) -> None:
    """List the sources. URLs and headers can hold keys, so only hosts are shown."""
    sources = open_source_store(region)
    lines = [f"{name}\t{sources.load_source(name).endpoint.host}" for name in sources.list_names()]
    typer.echo("\n".join(lines) or "No sources. Add one with `pinward realtime add`.")


@app.command("remove")
def remove_source(region: RegionArgument, name: str) -> None:
    """Delete a source and its updates."""
    open_source_store(region).remove_source(name)
    if store := get_transit_store(region):
        store.get_snapshot_path(name).unlink(missing_ok=True)
    typer.echo(f"Removed {name}.")
