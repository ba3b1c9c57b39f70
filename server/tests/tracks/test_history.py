import pytest

from sidestand.database import DATABASE_UNAVAILABLE_ERRORS
from sidestand.services.tracks.history import get_track
from tests.support.clock import NOW
from tests.support.databases import drop_connections


@pytest.mark.anyio
async def test_connection_lost_during_the_read_is_reported_as_unavailable(session, database_url):
    await session.connection()
    drop_connections(database_url)

    with pytest.raises(DATABASE_UNAVAILABLE_ERRORS):
        await get_track(session, device_id=1, start=NOW, end=NOW)
