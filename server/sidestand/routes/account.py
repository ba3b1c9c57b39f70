from fastapi import APIRouter

from sidestand.routes.dependencies import CurrentCaller, CurrentUser, DatabaseSession
from sidestand.schemas.account import UpdateAccountRequest, User
from sidestand.services.accounts import lock_user

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> User:
    return User.from_row(user)


@router.patch("")
async def update_account(
    body: UpdateAccountRequest, caller: CurrentCaller, session: DatabaseSession
) -> User:
    user = await lock_user(session, caller.user_id)
    user.display_name = body.display_name
    await session.commit()
    return User.from_row(user)
