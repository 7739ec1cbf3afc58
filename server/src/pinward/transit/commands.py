"""Commands that manage a region's GTFS-Realtime sources."""

from typing import Annotated

import typer

from pinward.feeds.arguments import HeadersOption, RegionArgument
from pinward.feeds.endpoint import parse_endpoint
from pinward.regions.region import Region
from pinward.resources import load_resources
from pinward.transit.realtime.polling import RealtimeSource, open_source_store, poll_source
from pinward.transit.realtime.snapshot import load_snapshot
from pinward.transit.store import get_transit_store

app = typer.Typer(name="realtime", help="Manage GTFS-Realtime sources.", no_args_is_help=True)


@app.command("add")
def add_source(
    region: RegionArgument,
    name: str,
    url: Annotated[str, typer.Option(help="Address of a TripUpdates feed.")],
    headers: HeadersOption = None,
    feed: Annotated[
        str | None, typer.Option(help="Name of the GTFS feed, if the region has several.")
    ] = None,
) -> None:
    """Poll a source once and, if it can be read, keep it."""
    sources = open_source_store(region)
    sources.check_unused_name(name)
    now = load_resources().clock()
    source = RealtimeSource(endpoint=parse_endpoint(url, headers or []), feed_name=feed)
    update_count, snapshot = poll_source(region, name, source, now)
    sources.save_source(name, source)
    typer.echo(f"Added {name}: {len(snapshot.updates)} of {update_count} trip updates match.")
    if not update_count:
        typer.echo("Warning: the feed is empty, or holds only vehicle positions or alerts.")
    if not snapshot.is_fresh(now.timestamp()):
        typer.echo("Warning: the feed's timestamp is stale, so its updates are not applied.")


@app.command("list")
def list_sources(region: RegionArgument) -> None:
    """List the sources. URLs and headers can hold keys, so only hosts are shown."""
    lines = [_describe_source(region, name) for name in open_source_store(region).list_names()]
    typer.echo("\n".join(lines) or "No sources. Add one with `pinward realtime add`.")


@app.command("remove")
def remove_source(region: RegionArgument, name: str) -> None:
    """Delete a source and its updates."""
    sources = open_source_store(region)
    with sources.lock_source(name):
        sources.remove_source(name)
        if store := get_transit_store(region):
            store.get_snapshot_path(name).unlink(missing_ok=True)
    typer.echo(f"Removed {name}.")


def _describe_source(region: Region, name: str) -> str:
    label = f"{name} ({open_source_store(region).load_source(name).endpoint.host})"
    store = get_transit_store(region)
    now = int(load_resources().clock().timestamp())
    if store and store.get_snapshot_path(name).exists():
        snapshot = load_snapshot(store.get_snapshot_path(name))
        if snapshot.is_fresh(now):
            age_seconds = now - snapshot.timestamp
            return f"{label}: live, {age_seconds} s old, {len(snapshot.updates)} matched"
    return f"{label}: no fresh data"
