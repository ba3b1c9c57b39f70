"""Tables for reverse geocoding. Locations are ECEF coordinates in metres."""

from sqlalchemy import BigInteger, Index, Text, text
from sqlalchemy.dialects.postgresql.base import ischema_names
from sqlalchemy.types import UserDefinedType
from sqlmodel import Field, SQLModel


class Cube(UserDefinedType[str]):
    """The type of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **options: object) -> str:
        return "cube"


# Lets Alembic reflect `cube` columns when it compares the models with the database.
ischema_names["cube"] = Cube


class Town(SQLModel, table=True):
    """A GeoNames town, loaded by the migrations."""

    __tablename__ = "towns"
    __table_args__ = (Index("ix_towns_location", "location", postgresql_using="gist"),)

    id: int = Field(primary_key=True)
    name: str = Field(sa_type=Text)
    location: str = Field(sa_type=Cube)


class AddressPoint(SQLModel, table=True):
    """An OpenStreetMap house, settlement or point along a street."""

    __tablename__ = "address_points"
    __table_args__ = tuple(
        Index(
            f"ix_address_points_{kind}",
            "location",
            postgresql_using="gist",
            postgresql_where=text(f"kind = '{kind}'"),
        )
        for kind in ("house", "street", "settlement")
    )

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    osm_id: str = Field(sa_type=Text)
    kind: str = Field(sa_type=Text)
    name: str = Field(sa_type=Text)
    town: str | None = Field(default=None, sa_type=Text)
    radius_meters: int | None = None
    location: str = Field(sa_type=Cube)
