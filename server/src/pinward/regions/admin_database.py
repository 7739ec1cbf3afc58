"""Valhalla's database of countries, which sets the driving side and the access rules.

Outside every country Valhalla assumes left-hand traffic and miscounts roundabout exits. A city
extract lacks its country's boundary, so by default one is generated from the time zone.
"""

import sqlite3
from contextlib import closing
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Relation, Way

from pinward.errors import DataImportError
from pinward.regions.country import Country, require_country
from pinward.regions.region import Bounds, Region
from pinward.regions.valhalla_config import ADMIN_DATABASE_NAME
from pinward.regions.valhalla_tools import run_valhalla_tool

BOUNDARY_FILE_NAME = "boundary.osm.pbf"
OVERLAPPING_COUNTRY_QUERY = """
    SELECT 1 FROM admins JOIN idx_admins_geom ON pkid = admins.rowid
    WHERE admin_level = 2 AND xmin <= :east AND xmax >= :west AND ymin <= :north AND ymax >= :south
"""


def build_admin_database(region: Region, boundary_path: Path | None, config_path: Path) -> Path:
    """Build the database beside `config_path` and return its path."""
    database_path = config_path.with_name(ADMIN_DATABASE_NAME)
    if boundary_path is None:
        _build_from_time_zone(region, config_path, database_path)
    else:
        _build_from_boundary(region, boundary_path, config_path, database_path)
    return database_path


def _build_from_boundary(
    region: Region, boundary_path: Path, config_path: Path, database_path: Path
) -> None:
    # Valhalla infers the format from the file's suffix.
    link = config_path.with_name(BOUNDARY_FILE_NAME)
    link.symlink_to(boundary_path.absolute())
    run_valhalla_tool("valhalla_build_admins", config_path, link)
    with closing(sqlite3.connect(database_path)) as database:
        if not database.execute(OVERLAPPING_COUNTRY_QUERY, dict(region.bounds)).fetchone():
            raise DataImportError(
                f"{boundary_path.name} has no complete country boundary around the extract"
            )


def _build_from_time_zone(region: Region, config_path: Path, database_path: Path) -> None:
    country = require_country(region.time_zone)
    boundary_path = config_path.with_name(BOUNDARY_FILE_NAME)
    _write_boundary(boundary_path, country, region.bounds)
    run_valhalla_tool("valhalla_build_admins", config_path, boundary_path)
    # Valhalla looks the driving side up by OpenStreetMap's spelling of the country's name.
    with closing(sqlite3.connect(database_path)) as database, database:
        database.execute("UPDATE admins SET drive_on_right = ?", [country.drives_on_right])


def _write_boundary(path: Path, country: Country, bounds: Bounds) -> None:
    corners = [
        (bounds.west, bounds.south),
        (bounds.east, bounds.south),
        (bounds.east, bounds.north),
        (bounds.west, bounds.north),
    ]
    tags = {
        "type": "boundary",
        "boundary": "administrative",
        "admin_level": "2",
        # Valhalla skips a country whose `name` is "France", and matches access rules on `name:en`.
        "name": country.iso_code,
        "name:en": country.name,
        "ISO3166-1": country.iso_code,
    }
    with osmium.SimpleWriter(path) as writer:
        for node_id, corner in enumerate(corners, start=1):
            writer.add_node(Node(id=node_id, location=corner))
        writer.add_way(Way(id=1, nodes=[1, 2, 3, 4, 1]))
        writer.add_relation(Relation(id=1, members=[("w", 1, "outer")], tags=tags))
