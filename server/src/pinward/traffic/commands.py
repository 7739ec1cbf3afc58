"""Commands that manage a region's traffic sources."""

from typing import Annotated, Literal

import typer

from pinward.feeds.arguments import HeadersOption, RegionArgument
from pinward.feeds.endpoint import FeedEndpoint, parse_endpoint
from pinward.regions.region import Region
from pinward.resources import load_resources
from pinward.traffic import service
from pinward.traffic.records import SkipReason
from pinward.traffic.sources import (
    DEFAULT_INTERVAL_SECONDS,
    DEFAULT_MAX_AGE_SECONDS,
    DEFAULT_MAX_MEGABYTES,
    MIN_INTERVAL_SECONDS,
    DatexFormat,
    GeoJsonFormat,
    SpeedUnit,
    TrafficSource,
    WzdxFormat,
    open_source_store,
)
from pinward.traffic.status import describe_traffic_sources

SKIP_DESCRIPTIONS = {
    SkipReason.INVALID_RECORD: "a required field is missing or malformed",
    SkipReason.INVALID_TIME: "the time is missing, in the future, or not ISO 8601 or Unix time",
    SkipReason.NO_COORDINATES: "no line or site coordinates",
    SkipReason.NOT_WGS84: "the coordinates are not WGS 84 degrees",
    SkipReason.NO_SPEED: "no valid speed",
    SkipReason.NO_RESTRICTION: "neither a closure nor a reduced speed limit",
    SkipReason.UNKNOWN_SITE: "the site is not in the site table",
    SkipReason.EXPIRED: "ended, or older than --max-age",
    SkipReason.OUTSIDE_REGION: "outside the region",
    SkipReason.NO_MATCHING_ROAD: "no single road and direction matches",
}

app = typer.Typer(name="traffic", help="Manage live traffic sources.", no_args_is_help=True)


@app.command("add")
def add_source(
    region: RegionArgument,
    name: str,
    format_name: Annotated[Literal["geojson", "wzdx", "datex2"], typer.Option("--format")],
    url: Annotated[str, typer.Option(help="Address of the feed.")],
    headers: HeadersOption = None,
    speed_field: Annotated[str | None, typer.Option(help="geojson: speed property.")] = None,
    speed_unit: Annotated[SpeedUnit | None, typer.Option(help="geojson: its unit.")] = None,
    time_field: Annotated[str | None, typer.Option(help="geojson: time property.")] = None,
    is_bidirectional: Annotated[
        bool, typer.Option("--bidirectional", help="geojson: a line covers both directions.")
    ] = False,
    site_table_url: Annotated[str | None, typer.Option(help="datex2: site table address.")] = None,
    interval: Annotated[
        int, typer.Option(min=MIN_INTERVAL_SECONDS, help="Seconds between polls.")
    ] = DEFAULT_INTERVAL_SECONDS,
    max_age: Annotated[
        int, typer.Option(help="Seconds until data stops affecting routes.")
    ] = DEFAULT_MAX_AGE_SECONDS,
    max_megabytes: Annotated[
        int, typer.Option(min=1, max=2048, help="Size limit of a decompressed download.")
    ] = DEFAULT_MAX_MEGABYTES,
) -> None:
    """Poll a source once and, if it can be read, keep it."""
    if max_age < 2 * interval:
        raise typer.BadParameter(f"--max-age must be at least twice --interval, got {max_age}")
    endpoint = parse_endpoint(url, headers or [])
    feed_format: GeoJsonFormat | WzdxFormat | DatexFormat = WzdxFormat()
    if format_name == "geojson":
        if speed_field is None or speed_unit is None:
            raise typer.BadParameter("--format geojson requires --speed-field and --speed-unit")
        feed_format = GeoJsonFormat(
            speed_field=speed_field,
            speed_unit=speed_unit,
            time_field=time_field,
            is_bidirectional=is_bidirectional,
        )
    elif format_name == "datex2":
        feed_format = _build_datex_format(endpoint, site_table_url)
    source = TrafficSource(
        endpoint=endpoint,
        format=feed_format,
        interval_seconds=interval,
        max_age_seconds=max_age,
        max_megabytes=max_megabytes,
    )
    service.add_source(region, name, source, load_resources().clock())
    list_sources(region)


@app.command("list")
def list_sources(region: RegionArgument) -> None:
    """Show each source's last poll, with the records that could not be used."""
    typer.echo("\n".join(_format_sources(region)) or "No sources. See `pinward traffic add`.")


@app.command("refresh")
def refresh_sources(region: RegionArgument) -> None:
    """Poll every source now."""
    for name in open_source_store(region).list_names():
        service.refresh_source(region, name, load_resources().clock(), is_forced=True)
    list_sources(region)


@app.command("remove")
def remove_source(region: RegionArgument, name: str) -> None:
    """Delete a source. Its speeds and closures stop affecting routes at once."""
    service.remove_source(region, name, load_resources().clock())
    typer.echo(f"Removed {name}.")


def _build_datex_format(feed: FeedEndpoint, site_table_url: str | None) -> DatexFormat:
    """The site table receives the feed's headers only if it is on the same host."""
    if site_table_url is None:
        raise typer.BadParameter("--format datex2 requires --site-table-url")
    url = parse_endpoint(site_table_url).url
    headers = feed.headers if url.host == feed.host else {}
    return DatexFormat(site_table=FeedEndpoint(url=url, headers=headers))


def _format_sources(region: Region) -> list[str]:
    lines = []
    for source in describe_traffic_sources(region, load_resources().clock()):
        state = f"live, {source.data_age_seconds} s old" if source.is_live else "no fresh data"
        lines += [f"{source.name}: {state}", f"  {source.located_count} located"]
        lines += [
            f"  {count} skipped: {SKIP_DESCRIPTIONS[reason]}"
            for reason, count in source.skipped_counts.items()
        ]
        if source.error:
            lines.append(f"  The last poll failed: {source.error}")
    return lines
