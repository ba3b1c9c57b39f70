"""Stores the rows of an OpenStreetMap extract in one transaction."""

from collections.abc import Iterable

import psycopg
from psycopg.rows import TupleRow

from sidestand.services.osm_extract import AddressRow

CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE imported_points (
        osm_id text, kind text, name text, location cube, town text, radius_meters integer
    ) ON COMMIT DROP
"""

# The distance check keeps the objects of another region whose file reuses an ID, as files that
# were generated or edited locally do.
DELETE_SUPERSEDED_POINTS = """
    DELETE FROM address_points AS stored
    WHERE EXISTS (
        SELECT FROM imported_points AS imported
        WHERE imported.osm_id = stored.osm_id AND imported.location <-> stored.location < 1000
    )
"""

# Spatially ordered input makes the GiST indexes 10 times larger and 7 times slower to fill.
INSERT_IMPORTED_POINTS = """
    INSERT INTO address_points (osm_id, kind, name, location, town, radius_meters)
    SELECT * FROM imported_points ORDER BY random()
"""


def import_addresses(
    connection: psycopg.Connection[TupleRow], rows: Iterable[AddressRow], *, replace_all: bool
) -> dict[str, int]:
    """Store `rows` and return the number of imported objects of each kind.

    Earlier versions of the same objects are deleted, and with `replace_all` every other object
    too. Look-ups see the previous data until the commit, and keep it if the import fails.
    """
    with connection.transaction(), connection.cursor() as cursor:
        # Serialises concurrent imports without blocking reads.
        cursor.execute("LOCK TABLE address_points IN EXCLUSIVE MODE")
        cursor.execute(CREATE_STAGING_TABLE)
        with cursor.copy("COPY imported_points FROM STDIN") as copy:
            for row in rows:
                copy.write_row(row)
        cursor.execute("SELECT kind, count(DISTINCT osm_id) FROM imported_points GROUP BY kind")
        object_counts: dict[str, int] = dict(cursor.fetchall())
        if not object_counts:
            raise ValueError("the file has no house numbers, named streets or settlements")
        cursor.execute("ANALYZE imported_points")
        cursor.execute("DELETE FROM address_points" if replace_all else DELETE_SUPERSEDED_POINTS)
        cursor.execute(INSERT_IMPORTED_POINTS)
        cursor.execute("ANALYZE address_points")
    return object_counts
