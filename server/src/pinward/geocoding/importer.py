"""Storage of a region version's address points in PostgreSQL."""

from collections.abc import Set
from pathlib import Path
from typing import cast

import psycopg
from sqlalchemy import Engine, delete, text

from pinward.geocoding.cities import CityIndex
from pinward.geocoding.models import AddressPoint
from pinward.geocoding.osm_features import AddressFeature, read_address_features, read_settlements
from pinward.regions.country import Country, find_country
from pinward.regions.region import Region

COPY_STATEMENT = """
    COPY address_points (region_name, region_version, x, y, has_house_number, street, address)
    FROM STDIN
"""


def import_addresses(engine: Engine, region: Region, osm_path: Path) -> None:
    """Store the addresses and named streets of `osm_path` under the region's version."""
    features = list(read_address_features(osm_path))
    cities = CityIndex(features, read_settlements(osm_path))
    country = find_country(region.time_zone)
    with engine.begin() as connection:
        # SQLAlchemy has no interface to COPY.
        driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
        with driver_connection.cursor().copy(COPY_STATEMENT) as copy:
            for feature in features:
                is_house = feature.house_number is not None
                street_line = _format_street_line(feature, country)
                for point in feature.points:
                    city = feature.city or cities.find_city(point)
                    address = f"{street_line}, {city}" if city else street_line
                    copy.write_row(
                        (region.name, region.version, *point, is_house, feature.street, address)
                    )
        connection.execute(text("ANALYZE address_points"))


def delete_addresses(engine: Engine, region_name: str, retained_versions: Set[str]) -> None:
    with engine.begin() as connection:
        connection.execute(
            delete(AddressPoint).where(
                AddressPoint.region_name == region_name,
                AddressPoint.region_version.not_in(retained_versions),
            )
        )


def _format_street_line(feature: AddressFeature, country: Country | None) -> str:
    if feature.house_number is None:
        return feature.street
    if country and country.writes_house_number_first:
        return f"{feature.house_number} {feature.street}"
    return f"{feature.street} {feature.house_number}"
