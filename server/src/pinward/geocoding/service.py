"""Lookup of the address nearest to a point."""

from sqlalchemy import Engine, text

from pinward.geocoding.projection import project_distance, project_position
from pinward.geocoding.schemas import ReverseGeocodeResponse
from pinward.regions.registry import RegionRegistry
from pinward.schemas import Point

MAX_HOUSE_DISTANCE_METERS = 50
MAX_STREET_DISTANCE_METERS = 200
MAX_ADJACENT_DISTANCE_METERS = 15

# Each nearest-neighbor search matches one partial GiST index.
NEAREST_ADDRESS_QUERY = text("""
    WITH nearest_street AS (
        SELECT id, street, point(x, y) <-> point(:x, :y) AS distance FROM address_points
        WHERE NOT has_house_number AND region_version = :version
          AND point(x, y) <@ circle(point(:x, :y), :street_radius)
        ORDER BY distance LIMIT 1
    ), nearest_house AS (
        SELECT id FROM address_points AS house
        WHERE has_house_number AND region_version = :version
          AND point(x, y) <@ circle(point(:x, :y), :house_radius)
          AND NOT EXISTS (
              SELECT FROM nearest_street WHERE street <> house.street
                AND distance <= :adjacent_radius
                AND point(x, y) <-> point(:x, :y) > :adjacent_radius
          )
        ORDER BY point(x, y) <-> point(:x, :y) LIMIT 1
    )
    SELECT address, street FROM address_points
    WHERE id = COALESCE((SELECT id FROM nearest_house), (SELECT id FROM nearest_street))
""")


def find_nearest_address(
    engine: Engine, regions: RegionRegistry, point: Point
) -> ReverseGeocodeResponse:
    """Return the nearest house number, else the nearest named street, else nulls.

    If `point` is adjacent to a street, a house of another street must be adjacent too.
    """
    x, y = project_position((point.lat, point.lon))
    parameters = {
        "x": x,
        "y": y,
        "house_radius": project_distance(MAX_HOUSE_DISTANCE_METERS, point.lat),
        "street_radius": project_distance(MAX_STREET_DISTANCE_METERS, point.lat),
        "adjacent_radius": project_distance(MAX_ADJACENT_DISTANCE_METERS, point.lat),
    }
    for region in regions.find_covering_regions(point):
        # A rollback would make psycopg discard the prepared statement, and planning dominates.
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            row = connection.execute(
                NEAREST_ADDRESS_QUERY, {**parameters, "version": region.version}
            ).first()
        if row is not None:
            return ReverseGeocodeResponse(address=row.address, street=row.street)
    return ReverseGeocodeResponse(address=None, street=None)
