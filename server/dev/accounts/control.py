"""Control routes that change an account, for the end-to-end tests."""

from fastapi import APIRouter, HTTPException
from sqlalchemy.ext.asyncio import AsyncSession

from peron.dependencies import DatabaseSession
from peron.users.models import Role, User
from peron.users.service import find_user_by_id_or_email

router = APIRouter(prefix="/control")


async def get_user(session: AsyncSession, identifier: str) -> User:
    user = await find_user_by_id_or_email(session, identifier)
    if user is None:
        raise HTTPException(404, f"no user has the email or id {identifier}")
    return user


@router.put("/moderators/{identifier}", status_code=204)
async def grant_moderator_role(identifier: str, session: DatabaseSession) -> None:
    """Make the user with this email or account id a moderator."""
    user = await get_user(session, identifier)
    user.role = Role.MODERATOR
