"""The path that each trip follows between its stops."""

import numpy as np
import polars as pl
from numpy.typing import NDArray

from pinward.geometry import Points, measure_distances, project_onto_segments
from pinward.transit.gtfs.feed import GtfsFeed

MAX_SHAPE_OFFSET_METERS = 300


def build_paths(feed: GtfsFeed, trips: pl.DataFrame) -> tuple[Points, NDArray[np.int32]]:
    """Return the points of all paths, and the index of the point of each stop time."""
    stop_points = feed.stops.select("lat", "lon").to_numpy()
    stops = feed.stop_times["stop"].to_numpy()
    point_indices = np.empty(len(stops), np.int32)
    paths: list[Points] = []
    point_count = 0
    groups = trips.group_by("pattern", "shape", "stop_count", maintain_order=True)
    for _, shape, stop_count, first_rows in groups.agg("first_stop_time").iter_rows():
        rows = np.add.outer(first_rows, np.arange(stop_count))
        path, stop_indices = stop_points[stops[rows[0]]], np.arange(stop_count)
        if shape is not None:
            path, stop_indices = fit_shape(feed.shapes["points"][shape].to_numpy(), path)
        point_indices[rows] = point_count + stop_indices
        paths.append(path)
        point_count += len(path)
    return np.concatenate(paths), point_indices


def fit_shape(shape: Points, stops: Points) -> tuple[Points, NDArray[np.intp]]:
    """Insert a point for each stop into `shape`, and return the path and those points' indices.

    The stops are matched in order with the least total offset, because the nearest segment can
    belong to the wrong pass of a line that uses a street twice.
    """
    projections = project_onto_segments(stops, shape)
    offsets = measure_distances(stops[:, np.newaxis], projections)
    total_offsets = offsets.copy()
    for index in range(1, len(stops)):
        total_offsets[index] += np.minimum.accumulate(total_offsets[index - 1])
    segments = np.empty(len(stops), np.intp)
    last_segment = len(shape) - 2
    for index in reversed(range(len(stops))):
        last_segment = segments[index] = int(total_offsets[index, : last_segment + 1].argmin())
    stop_numbers = np.arange(len(stops))
    is_on_shape = offsets[stop_numbers, segments] <= MAX_SHAPE_OFFSET_METERS
    inserted = np.where(is_on_shape[:, np.newaxis], projections[stop_numbers, segments], stops)
    return np.insert(shape, segments + 1, inserted, axis=0), segments + 1 + stop_numbers
