"""What `peron set-role` does."""

from peron.database import create_engine, create_session_factory
from peron.users.models import Role, User
from peron.users.service import find_user_by_id_or_email


async def set_user_role(database_url: str, identifier: str, role: Role) -> User | None:
    """Give `role` to the user with the email or id `identifier`; return None if there is none."""
    engine = create_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            user = await find_user_by_id_or_email(session, identifier)
            if user is not None:
                user.role = role
            return user
    finally:
        await engine.dispose()
