"""The steps of a region import."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from zoneinfo import ZoneInfo

from pinward.geocoding.importer import import_addresses
from pinward.regions.driving_side import check_driving_side
from pinward.regions.extract import inspect_extract
from pinward.regions.pbf import check_pbf
from pinward.regions.region import MANIFEST_NAME, Region, RegionManifest
from pinward.regions.routing_check import check_routing
from pinward.regions.tiles import build_tiles
from pinward.regions.versions import stage_version
from pinward.resources import Resources
from pinward.transit.importer.service import import_timetable


@dataclass(frozen=True)
class RegionInput:
    name: str
    osm_path: Path
    time_zone: ZoneInfo
    boundary_path: Path | None = None
    gtfs_paths: Sequence[Path] = ()


def import_region(
    resources: Resources, region_input: RegionInput, report_progress: Callable[[str], None]
) -> Region:
    """Build a new version of the region and serve it. On failure the old one keeps serving."""
    osm_path = region_input.osm_path

    with stage_version(resources, region_input.name) as directory:
        report_progress(f"Reading {osm_path.name}")
        summary = inspect_extract(osm_path)
        if region_input.boundary_path:
            check_pbf(region_input.boundary_path)
        else:
            check_driving_side(osm_path, region_input.time_zone)
        manifest = RegionManifest(
            bounds=summary.bounds,
            time_zone=region_input.time_zone,
            imported_at=resources.clock(),
            map_data_at=summary.latest_edit_at,
        )
        (directory / MANIFEST_NAME).write_text(manifest.model_dump_json(indent=2))
        region = Region(directory, manifest)

        report_progress("Building the routing graph")
        build_tiles(region, osm_path, region_input.boundary_path)

        report_progress("Checking sample routes")
        check_routing(region, summary.sample_points)

        if region_input.gtfs_paths:
            import_timetable(region, region_input.gtfs_paths, report_progress)

        report_progress("Importing addresses")
        import_addresses(resources.engine, region, osm_path)
    return region
