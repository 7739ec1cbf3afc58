"""One imported version of a region."""

import threading
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal
from zoneinfo import ZoneInfo

from valhalla import Actor

from pinward.regions.valhalla_config import TRAFFIC_ARCHIVE_NAME, write_valhalla_config
from pinward.schemas import ApiModel, Point

MANIFEST_NAME = "region.json"


class Bounds(ApiModel):
    """A bounding box in degrees."""

    south: float
    west: float
    north: float
    east: float

    @property
    def area(self) -> float:
        return (self.north - self.south) * (self.east - self.west)

    def contains(self, point: Point) -> bool:
        return self.south <= point.lat <= self.north and self.west <= point.lon <= self.east


class RegionManifest(ApiModel):
    format_version: Literal[1] = 1
    bounds: Bounds
    time_zone: ZoneInfo
    imported_at: datetime
    map_data_at: datetime | None


class Region:
    """A version of a region, stored in `regions/<name>/<version>`.

    The registry keeps one object per version, so features can cache derived data in a
    WeakKeyDictionary and have it released when the version is replaced.
    """

    def __init__(self, directory: Path, manifest: RegionManifest) -> None:
        self.name = directory.parent.name
        self.version = directory.name
        self.directory = directory
        # Holds files that outlive a version, such as feed settings.
        self.state_directory = directory.parent
        self.traffic_archive_path = directory / TRAFFIC_ARCHIVE_NAME
        self.bounds = manifest.bounds
        self.time_zone = manifest.time_zone
        self.imported_at = manifest.imported_at
        self.map_data_at = manifest.map_data_at
        self._thread_state = threading.local()

    def get_actor(self) -> Actor:
        """Return the calling thread's Valhalla actor. An actor is not thread-safe."""
        actor: Actor | None = getattr(self._thread_state, "actor", None)
        if actor is None:
            actor = self._thread_state.actor = self.create_actor()
        return actor

    def create_actor(self) -> Actor:
        # The config holds absolute paths. Storing it would tie the data directory to one host.
        with TemporaryDirectory() as config_directory:
            return Actor(write_valhalla_config(self.directory, Path(config_directory)))
