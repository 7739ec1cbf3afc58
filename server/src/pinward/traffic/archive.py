"""Writer for Valhalla's traffic archive. valhalla/baldr/traffictile.h defines the layout."""

import struct
import tarfile
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

# Tile id, update time, edge count, format version and two spare fields.
TILE_HEADER = struct.Struct("<2Q4I")
RECORD_TYPE = np.dtype("<u8")
# An edge id holds its tile id in the low bits and its index within the tile above them.
TILE_ID_BITS = 25
KPH_PER_SPEED_UNIT = 2
UNKNOWN_SPEED = 127
# The second and third subsegments are unknown, and the first spans the whole edge (255 / 255).
WHOLE_EDGE_BITS = UNKNOWN_SPEED << 14 | UNKNOWN_SPEED << 21 | 255 << 28


def write_archive(path: Path, edge_ids: NDArray[np.int64], speeds_kph: NDArray[np.float64]) -> None:
    """Give `edge_ids` their speeds, where 0 closes an edge, and clear every other edge.

    Actors in all processes map the same file and see each aligned 8-byte store at once.
    """
    speed_units = np.rint(speeds_kph / KPH_PER_SPEED_UNIT).astype(RECORD_TYPE)
    records = speed_units | speed_units << 7 | WHOLE_EDGE_BITS
    edge_indexes, tile_ids = np.divmod(edge_ids, 1 << TILE_ID_BITS)
    archive = np.memmap(path, mode="r+")
    for offset in _list_tile_offsets(path):
        tile_id, _, edge_count, *_ = TILE_HEADER.unpack_from(archive.data, offset)
        current = np.frombuffer(archive.data, RECORD_TYPE, edge_count, offset + TILE_HEADER.size)
        expected = np.zeros_like(current)
        is_in_tile = tile_ids == tile_id
        expected[edge_indexes[is_in_tile]] = records[is_in_tile]
        changed_indexes = np.flatnonzero(current != expected)
        current[changed_indexes] = expected[changed_indexes]


def _list_tile_offsets(path: Path) -> list[int]:
    with tarfile.open(path, "r:") as archive:
        return [member.offset_data for member in archive if member.name.endswith(".gph")]
