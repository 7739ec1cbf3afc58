"""Lookup of the regions in the data directory.

`regions/<name>/current` is a symbolic link to the version being served. Each lookup reads the
links again, so running processes follow an import or a removal without a restart.
"""

import logging
from pathlib import Path

from pydantic import ValidationError

from pinward.regions.region import MANIFEST_NAME, Region, RegionManifest
from pinward.schemas import Point

logger = logging.getLogger(__name__)

CURRENT_LINK_NAME = "current"


class RegionRegistry:
    def __init__(self, data_directory: Path) -> None:
        self.directory = data_directory.resolve() / "regions"
        self._regions_by_directory: dict[Path, Region] = {}

    def list_regions(self) -> list[Region]:
        """Return the current version of each region, largest first."""
        regions = []
        for link in self.directory.glob(f"*/{CURRENT_LINK_NAME}"):
            try:
                regions.append(self._load_region(link.parent / link.readlink()))
            except FileNotFoundError:
                # The region was removed after the directory was listed.
                continue
            except ValidationError:
                logger.error("%s/%s is unreadable; import the region again", link, MANIFEST_NAME)
        self._regions_by_directory = {region.directory: region for region in regions}
        return sorted(regions, key=lambda region: (-region.bounds.area, region.name))

    def find_region(self, name: str) -> Region | None:
        return next((region for region in self.list_regions() if region.name == name), None)

    def find_covering_regions(self, *points: Point) -> list[Region]:
        """Return the regions whose bounds hold all `points`, largest first."""
        return [
            region
            for region in self.list_regions()
            if all(region.bounds.contains(point) for point in points)
        ]

    def _load_region(self, directory: Path) -> Region:
        if cached_region := self._regions_by_directory.get(directory):
            return cached_region
        manifest = RegionManifest.model_validate_json((directory / MANIFEST_NAME).read_bytes())
        return self._regions_by_directory.setdefault(directory, Region(directory, manifest))
