"""The outbound half of the tracker platform's contract."""

import asyncio
import logging

import httpx2

from sidestand.config import Settings
from sidestand.schemas.command import OutboundCommand

REQUEST_TIMEOUT_SECONDS = 4

logger = logging.getLogger(__name__)


def create_platform_client(settings: Settings) -> httpx2.AsyncClient:
    token = settings.tracker_platform_token
    return httpx2.AsyncClient(
        base_url=str(settings.tracker_platform_url),
        headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else None,
    )


async def post_command(client: httpx2.AsyncClient, command: OutboundCommand) -> bool:
    """Return whether the platform accepted `command`."""
    body = command.model_dump(mode="json", by_alias=True)
    try:
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            response = await client.post("commands", json=body)
    except (httpx2.HTTPError, TimeoutError) as error:
        logger.warning("Command %s did not reach the tracker platform: %r", command.id, error)
        return False
    if not response.is_success:
        logger.warning(
            "The tracker platform answered %d to command %s", response.status_code, command.id
        )
    return response.is_success
