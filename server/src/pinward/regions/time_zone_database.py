"""A SpatiaLite time zone database that assigns one zone to the whole world.

Valhalla's trace_route ignores live traffic on tiles without a time zone, and Valhalla's own
builder downloads the world's zone boundaries.
"""

import shutil
import sqlite3
import struct
from contextlib import closing
from pathlib import Path
from zoneinfo import ZoneInfo

from pinward.regions.time_zones import find_canonical_name

WGS84_SRID = 4326
POLYGON_TYPE = 3
MULTIPOLYGON_TYPE = 6
WORLD_RING = [(-180, -90), (-180, 90), (180, 90), (180, -90), (-180, -90)]


def write_time_zone_database(admin_path: Path, output_path: Path, time_zone: ZoneInfo) -> None:
    # The tile builder aborts on most names that are links.
    name = find_canonical_name(time_zone)
    # The admin database supplies the SpatiaLite metadata tables.
    shutil.copyfile(admin_path, output_path)
    with closing(sqlite3.connect(output_path)) as database, database:
        database.executescript("""
            CREATE TABLE tz_world (id INTEGER PRIMARY KEY, TZID TEXT, geom MULTIPOLYGON);
            CREATE VIRTUAL TABLE idx_tz_world_geom USING rtree(pkid, xmin, xmax, ymin, ymax);
            INSERT INTO idx_tz_world_geom VALUES (1, -180, 180, -90, 90);
        """)
        database.execute("INSERT INTO tz_world VALUES (1, ?, ?)", (name, _encode_world_geometry()))
        database.execute(
            "INSERT INTO geometry_columns VALUES ('tz_world', 'geom', ?, 2, ?, 1)",
            (MULTIPOLYGON_TYPE, WGS84_SRID),
        )


def _encode_world_geometry() -> bytes:
    """Encode WORLD_RING as a little-endian multipolygon in SpatiaLite's BLOB format."""
    header = b"\x00\x01" + struct.pack("<i4d", WGS84_SRID, -180, -90, 180, 90) + b"\x7c"
    ring = b"".join(struct.pack("<2d", *vertex) for vertex in WORLD_RING)
    polygon = b"\x69" + struct.pack("<3i", POLYGON_TYPE, 1, len(WORLD_RING)) + ring
    return header + struct.pack("<2i", MULTIPOLYGON_TYPE, 1) + polygon + b"\xfe"
