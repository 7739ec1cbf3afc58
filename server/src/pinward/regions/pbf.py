"""Reading of OpenStreetMap PBF files."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import osmium
from osmium.osm import ALL, osm_entity_bits

from pinward.errors import DataImportError


def open_pbf(path: Path, entities: osm_entity_bits = ALL) -> osmium.FileProcessor:
    """Name the format, which osmium would otherwise infer from a suffix that a URL can lack."""
    return osmium.FileProcessor(osmium.io.File(path, "pbf"), entities)


@contextmanager
def report_damaged_pbf(path: Path) -> Iterator[None]:
    """Convert osmium's read errors in the block to DataImportError."""
    try:
        yield
    except RuntimeError as error:
        raise DataImportError(
            f"{path.name} is truncated or is not an OpenStreetMap PBF file ({error}). "
            f"`osmium cat` converts other OpenStreetMap formats to .osm.pbf."
        ) from error


def check_pbf(path: Path) -> None:
    with report_damaged_pbf(path):
        osmium.apply(osmium.io.File(path, "pbf"))
