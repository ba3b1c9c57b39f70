"""Addresses of rows that may have no position."""

from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from sidestand.models.alarm import Alarm
from sidestand.models.device import Device
from sidestand.services.addresses import find_addresses


async def find_row_addresses(
    session: AsyncSession, rows: Sequence[Device | Alarm]
) -> list[str | None]:
    """Return each row's address, or None for a row without coordinates."""
    coordinates = {
        index: (row.lat, row.lng)
        for index, row in enumerate(rows)
        if row.lat is not None and row.lng is not None
    }
    addresses = await find_addresses(session, list(coordinates.values()))
    address_by_index = dict(zip(coordinates, addresses, strict=True))
    return [address_by_index.get(index) for index in range(len(rows))]
