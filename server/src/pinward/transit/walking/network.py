"""A region's WalkGraph with its stops, and their files."""

import logging
from dataclasses import dataclass, fields
from pathlib import Path

import numpy as np

from pinward.files import flush_directory, lock_directory
from pinward.geometry import LatLon
from pinward.regions.region import Region
from pinward.transit.arrays import Records, load_arrays, save_arrays
from pinward.transit.walking.builder import build_walk_graph
from pinward.transit.walking.expansion import read_edges_near_stops
from pinward.transit.walking.graph import WalkGraph
from pinward.transit.walking.snapping import STOP_SNAP, build_link, locate_best_connected

logger = logging.getLogger(__name__)

# The suffix is the version of every file format in the directory.
DIRECTORY_NAME = "walking-v1"


@dataclass(frozen=True, eq=False)
class WalkNetwork:
    graph: WalkGraph
    stop_links: Records
    """A row of `snapping.LINK_TYPE` for each stop of the timetable."""


def open_walk_network(region: Region, stop_points: list[LatLon]) -> WalkNetwork:
    """Load the network, after deriving it from the region's routing graph if it has no files."""
    directory = region.directory / DIRECTORY_NAME
    if not directory.exists():
        with lock_directory(region.directory):
            # Another process can have built it while this one waited for the lock.
            if not directory.exists():
                logger.info("Building the walking graph of region %s", region.name)
                _save_network(_build_network(region, stop_points), directory)
                logger.info("Built the walking graph of region %s", region.name)
    arrays = load_arrays(["stop_links", *(field.name for field in fields(WalkGraph))], directory)
    stop_links = arrays.pop("stop_links")
    return WalkNetwork(WalkGraph(**arrays), stop_links)


def _build_network(region: Region, stop_points: list[LatLon]) -> WalkNetwork:
    positions = [locate_best_connected(region, point, STOP_SNAP) for point in stop_points]
    graph = build_walk_graph(read_edges_near_stops(region, positions))
    links = [build_link(graph, *stop) for stop in zip(stop_points, positions, strict=True)]
    return WalkNetwork(graph, np.array(links))


def _save_network(network: WalkNetwork, directory: Path) -> None:
    """Create `directory` by a rename, so that it is complete if it exists."""
    staging_directory = directory.with_suffix(".new")
    staging_directory.mkdir(exist_ok=True)
    save_arrays(vars(network.graph) | {"stop_links": network.stop_links}, staging_directory)
    flush_directory(staging_directory)
    staging_directory.rename(directory)
