"""Column definitions that several tables share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Column, Enum, Identity


def build_enum_column(enum_class: type[StrEnum]) -> Column[Any]:
    """Build a text column that stores the members' values, as the API spells them."""
    enum_type = Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(enum_type, nullable=False)


def build_sequence_column() -> Column[int]:
    """Build a column that records insertion order, which equal timestamps leave undefined."""
    return Column(BigInteger, Identity(), nullable=False)
