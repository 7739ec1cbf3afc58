"""Building a region's routing graph."""

from pathlib import Path
from tempfile import TemporaryDirectory

from pinward.regions.admin_database import build_admin_database
from pinward.regions.region import Region
from pinward.regions.sidewalks import write_with_sidewalk_names
from pinward.regions.time_zone_database import write_time_zone_database
from pinward.regions.valhalla_config import TIME_ZONE_DATABASE_NAME, write_valhalla_config
from pinward.regions.valhalla_tools import run_valhalla_tool


def build_tiles(region: Region, osm_path: Path, boundary_path: Path | None) -> None:
    """Write the tile archive and an empty traffic archive into the region's directory."""
    with TemporaryDirectory(dir=region.directory) as work_directory:
        config_path = write_valhalla_config(region.directory, Path(work_directory), is_verbose=True)
        admin_path = build_admin_database(region, boundary_path, config_path)
        time_zone_path = Path(work_directory, TIME_ZONE_DATABASE_NAME)
        write_time_zone_database(admin_path, time_zone_path, region.time_zone)
        named_osm_path = Path(work_directory, "named.osm.pbf")
        write_with_sidewalk_names(osm_path, named_osm_path, region.bounds)
        run_valhalla_tool("valhalla_build_tiles", config_path, named_osm_path)
        run_valhalla_tool("valhalla_build_extract", config_path, "--with-traffic")
