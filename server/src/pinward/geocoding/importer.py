"""Storage of a region version's address points in PostgreSQL."""

from collections.abc import Set
from pathlib import Path

from sqlalchemy import Engine, delete

from pinward.geocoding.models import AddressPoint
from pinward.regions.region import Region


def import_addresses(engine: Engine, region: Region, osm_path: Path) -> None:
    """Store the addresses and named streets of `osm_path` under the region's version."""


def delete_addresses(engine: Engine, region_name: str, retained_versions: Set[str]) -> None:
    with engine.begin() as connection:
        connection.execute(
            delete(AddressPoint).where(
                AddressPoint.region_name == region_name,
                AddressPoint.region_version.not_in(retained_versions),
            )
        )
