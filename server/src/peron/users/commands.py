"""What `peron set-role` does."""

from peron.database import open_standalone_transaction
from peron.users.models import Role, User
from peron.users.service import find_user_by_id_or_email


async def set_user_role(database_url: str, identifier: str, role: Role) -> User | None:
    """Give `role` to the user with the email or id `identifier`; return None if there is none."""
    async with open_standalone_transaction(database_url) as session:
        user = await find_user_by_id_or_email(session, identifier)
        if user is not None:
            user.role = role
        return user
