"""Building a region's routing graph with Valhalla's command-line tools."""

import os
import subprocess
import sysconfig
from pathlib import Path
from zoneinfo import ZoneInfo

from pinward.errors import DataImportError
from pinward.regions.time_zone_database import write_time_zone_database
from pinward.regions.valhalla_config import (
    ADMIN_DATABASE_NAME,
    TIME_ZONE_DATABASE_NAME,
    write_valhalla_config,
)

REPORTED_LINE_COUNT = 5


def build_tiles(
    osm_path: Path,
    boundary_path: Path,
    time_zone: ZoneInfo,
    version_directory: Path,
    work_directory: Path,
) -> None:
    """Write the tile archive and an empty traffic archive into `version_directory`."""
    config_path = write_valhalla_config(version_directory, work_directory, is_verbose=True)
    _run_tool("valhalla_build_admins", config_path, str(boundary_path))
    write_time_zone_database(
        work_directory / ADMIN_DATABASE_NAME, work_directory / TIME_ZONE_DATABASE_NAME, time_zone
    )
    _run_tool("valhalla_build_tiles", config_path, str(osm_path))
    _run_tool("valhalla_build_extract", config_path, "--with-traffic")


def _run_tool(tool: str, config_path: Path, argument: str) -> None:
    # pyvalhalla's launchers must be on PATH, also when the virtual environment is not activated.
    search_path = os.pathsep.join([sysconfig.get_path("scripts"), *os.get_exec_path()])
    result = subprocess.run(
        [tool, "--config", str(config_path), argument],
        env={**os.environ, "PATH": search_path},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        errors="replace",
        check=False,
    )
    if result.returncode != 0:
        # The launcher appends its own Python traceback to the tool's output.
        tool_output = result.stdout.partition("Traceback (most recent call last)")[0]
        last_lines = tool_output.splitlines()[-REPORTED_LINE_COUNT:]
        raise DataImportError("\n".join([f"{tool} failed:", *last_lines]))
