"""Trip attributes that are derived from a feed's stop times."""

import polars as pl

from pinward.transit.gtfs.feed import GtfsFeed
from pinward.transit.gtfs.stop_times import IS_FIRST_STOP, IS_LAST_STOP


def summarize_trips(feed: GtfsFeed) -> pl.DataFrame:
    """Return the trips that have stop times, with their position, timing and pattern.

    A pattern is identified by the first_stop_time of its first trip.
    """
    row = pl.int_range(pl.len(), dtype=pl.Int32)
    position = row - pl.when(IS_FIRST_STOP).then(row).forward_fill()
    stop_hash = pl.struct("stop", "can_board", "can_alight", position=position).hash()
    return (
        # The second hash() mixes the fields, so that the sum depends on the order of the stops.
        feed.stop_times.with_columns(row=row, stop_hash=stop_hash.hash())
        .group_by("trip", maintain_order=True)
        .agg(
            pattern_hash=pl.col("stop_hash").sum(),
            first_stop_time=pl.col("row").first(),
            stop_count=pl.len().cast(pl.Int32),
            start=pl.col("departure").first(),
            duration=pl.col("departure").last() - pl.col("departure").first(),
        )
        .with_columns(pattern=pl.col("first_stop_time").first().over("pattern_hash", "stop_count"))
        .join(feed.trips.with_columns(trip=row), on="trip", maintain_order="left")
    )


def expand_frequencies(trips: pl.DataFrame, frequencies: pl.DataFrame) -> pl.DataFrame:
    """Replace each frequency-based trip with one row for each of its departures."""
    return (
        trips.join(frequencies, on="trip", how="left", suffix="_repeated")
        .with_columns(start=pl.coalesce("start_repeated", "start"))
        .sort("trip", "start")
    )


def index_headsigns(feed: GtfsFeed) -> tuple[list[str], pl.Series]:
    """Return the distinct headsigns, and the index of the headsign of each stop time."""
    last_stop = pl.when(IS_LAST_STOP).then("stop").backward_fill()
    headsigns = feed.stop_times.select(
        pl.coalesce(
            "headsign",
            pl.lit(feed.trips["headsign"].cast(pl.Categorical)).gather("trip"),
            pl.lit(feed.stops["name"].cast(pl.Categorical)).gather(last_stop),
        )
    ).to_series()
    distinct = headsigns.unique().cast(pl.String).sort()
    return distinct.to_list(), headsigns.cast(pl.Enum(distinct)).to_physical().cast(pl.Int32)
