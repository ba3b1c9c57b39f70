from fastapi import APIRouter
from sqlmodel import select

from sidestand.routes.dependencies import DatabaseSession, ServerSettings
from sidestand.schemas.system import Health, ServerConfig

router = APIRouter(tags=["system"])


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Succeeds only while the database answers."""
    await session.exec(select(1))
    return Health()


@router.get("/config")
async def get_server_config(settings: ServerSettings) -> ServerConfig:
    return ServerConfig(
        is_mail_enabled=settings.is_mail_enabled,
        renewal_url=str(settings.renewal_url) if settings.renewal_url else None,
    )
