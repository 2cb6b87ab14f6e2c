from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from peron.users.errors import UserSuspendedError
from peron.users.models import User
from peron.users.schemas import ProfileUpdate


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def find_user_by_id_or_email(session: AsyncSession, identifier: str) -> User | None:
    identifier = identifier.strip().lower()
    try:
        user_id = UUID(identifier)
    except ValueError:
        return await find_user_by_email(session, identifier)
    return await session.get(User, user_id)


def update_profile(user: User, update: ProfileUpdate) -> None:
    for name, value in update.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)


def check_not_suspended(user: User, now: datetime) -> None:
    if suspended_until := user.get_suspension_end(now):
        raise UserSuspendedError(suspended_until)
