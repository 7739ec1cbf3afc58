import tarfile

from valhalla.baldr import GraphId
from valhalla.baldr.utils import GraphUtils

from pinward.geometry import measure_path
from pinward.regions.valhalla_config import TILE_ARCHIVE_NAME, write_valhalla_config


def test_no_shortcut_edge_spans_several_blocks(town, tmp_path):
    """A shortcut hides the closures under it, but only on routes longer than the town allows."""
    graph = GraphUtils(write_valhalla_config(town.directory, tmp_path))
    with tarfile.open(town.directory / TILE_ARCHIVE_NAME) as archive:
        tile_ids = [GraphId.from_tile_path(name) for name in archive.getnames() if "/" in name]

    lengths = [
        measure_path([(lat, lon) for lon, lat in graph.get_edge_shape(tile_id + index)])
        for tile_id in tile_ids
        for index in range(graph.get_graph_tile_header(tile_id).directededgecount)
    ]

    # The longest blocks are 1,500 m, on Hill Street. Main Street is 3,470 m long.
    assert max(lengths) < 2000
