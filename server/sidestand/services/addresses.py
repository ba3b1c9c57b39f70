"""Reverse geocoding from imported OpenStreetMap data and the GeoNames towns."""

from collections.abc import Sequence

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.database import encode_rows, execute_sql
from sidestand.services.ecef import convert_to_ecef

HOUSE_RADIUS_METERS = 50
STREET_RADIUS_METERS = 150
SETTLEMENT_RADIUS_METERS = 15_000
TOWN_RADIUS_METERS = 50_000

# COALESCE and the `house.name IS NULL` guard skip the index scans that are not needed. Of the
# nearest settlements, the one that is closest relative to its own radius wins, so that the edge
# of a city is not named after the next village.
FIND_NEAREST_ADDRESSES = text(f"""
    SELECT
        COALESCE(house.name, street.name) AS street,
        COALESCE(
            house.town,
            (
                SELECT name FROM (
                    SELECT name, (location <-> point) / radius_meters AS relative_distance
                    FROM address_points
                    WHERE kind = 'settlement' AND COALESCE(house.name, street.name) IS NOT NULL
                        AND location <@ cube_enlarge(point, {SETTLEMENT_RADIUS_METERS}, 3)
                    ORDER BY location <-> point LIMIT 10
                ) AS settlements
                ORDER BY relative_distance LIMIT 1
            ),
            (
                SELECT name FROM (
                    SELECT name, location <-> point AS distance FROM towns
                    ORDER BY location <-> point LIMIT 1
                ) AS nearest_town
                WHERE distance <= {TOWN_RADIUS_METERS}
            )
        ) AS town
    FROM (
        SELECT cube(ARRAY[(value->>0)::float8, (value->>1)::float8, (value->>2)::float8]) AS point,
            ordinality
        FROM json_array_elements(CAST(:points AS json)) WITH ORDINALITY
        OFFSET 0
    ) AS points
    LEFT JOIN LATERAL (
        SELECT name, town FROM address_points
        WHERE kind = 'house' AND location <@ cube_enlarge(point, {HOUSE_RADIUS_METERS}, 3)
            AND location <-> point <= {HOUSE_RADIUS_METERS}
        ORDER BY location <-> point LIMIT 1
    ) AS house ON true
    LEFT JOIN LATERAL (
        SELECT name FROM address_points
        WHERE kind = 'street' AND house.name IS NULL
            AND location <@ cube_enlarge(point, {STREET_RADIUS_METERS}, 3)
            AND location <-> point <= {STREET_RADIUS_METERS}
        ORDER BY location <-> point LIMIT 1
    ) AS street ON true
    ORDER BY ordinality
""")


async def find_addresses(
    session: AsyncSession, coordinates: Sequence[tuple[float, float]]
) -> list[str | None]:
    """Return the address of each (lat, lng) pair in `coordinates`, in one round trip."""
    if not coordinates:
        return []
    points = convert_to_ecef(*zip(*coordinates, strict=True))
    parameters = {"points": encode_rows(points.tolist())}
    rows = await execute_sql(session, FIND_NEAREST_ADDRESSES, parameters)
    return [
        format_address(street, town, lat, lng)
        for (street, town), (lat, lng) in zip(rows, coordinates, strict=True)
    ]


def format_address(street: str | None, town: str | None, lat: float, lng: float) -> str | None:
    if street:
        return f"{street}, {town}" if town else street
    return f"Near {town} ({lat:.5f}, {lng:.5f})" if town else None
