"""Valhalla's configuration for building and for serving a region."""

import json
from copy import deepcopy
from pathlib import Path

from valhalla import get_config

TILE_ARCHIVE_NAME = "tiles.tar"
TRAFFIC_ARCHIVE_NAME = "traffic.tar"
ADMIN_DATABASE_NAME = "admins.sqlite"
TIME_ZONE_DATABASE_NAME = "time_zones.sqlite"

# A point farther than this from every street is outside the region's coverage.
MAX_SNAP_DISTANCE_METERS = 500
# A street that reaches this many graph nodes counts as part of the main network.
MAIN_NETWORK_NODE_COUNT = 500


def write_valhalla_config(
    version_directory: Path, work_directory: Path, *, is_verbose: bool = False
) -> Path:
    """Write a config file into `work_directory`, which also receives intermediate build files.

    Serving processes leave `is_verbose` off because Valhalla logs coordinates.
    """
    # get_config() returns nested dictionaries that all of its callers share.
    config = deepcopy(get_config(tile_extract="", tile_dir=""))
    config["logging"] = {"type": "std_out" if is_verbose else "", "color": False}
    config["additional_data"] = {}
    config["mjolnir"].update(
        tile_extract=str(version_directory / TILE_ARCHIVE_NAME),
        traffic_extract=str(version_directory / TRAFFIC_ARCHIVE_NAME),
        tile_dir=str(work_directory / "tiles"),
        admin=str(work_directory / ADMIN_DATABASE_NAME),
        timezone=str(work_directory / TIME_ZONE_DATABASE_NAME),
        # A shortcut edge ignores the live speeds and closures of the edges that it spans.
        shortcuts=False,
    )
    config["loki"]["service_defaults"]["search_cutoff"] = MAX_SNAP_DISTANCE_METERS
    config["service_limits"]["max_reachability"] = MAIN_NETWORK_NODE_COUNT
    # Transit walks exclude the map's ferry routes, which have no timetable.
    config["service_limits"]["allow_hard_exclusions"] = True
    # Traffic map-matches whole routes and feed segments, which are longer than a GPS trace.
    config["service_limits"]["trace"].update(max_distance=5_000_000, max_shape=200_000)
    config["meili"]["default"]["breakage_distance"] = 20_000
    config_path = work_directory / "valhalla.json"
    config_path.write_text(json.dumps(config))
    return config_path
