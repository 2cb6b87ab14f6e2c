"""Creates the accounts of dev/test-logins.json."""

from datetime import datetime
from pathlib import Path

from pydantic import TypeAdapter

from peron.auth.passwords import hash_password
from peron.database import open_standalone_transaction
from peron.schemas import Schema
from peron.users.models import AuthProvider, Role, User
from peron.users.service import find_user_by_email

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "test-logins.json"


class SeededLogin(Schema):
    email: str
    password: str
    display_name: str
    role: Role


def load_logins() -> list[SeededLogin]:
    return TypeAdapter(list[SeededLogin]).validate_json(LOGINS_PATH.read_bytes())


async def build_user(login: SeededLogin, now: datetime) -> User:
    return User(
        auth_provider=AuthProvider.EMAIL,
        email=login.email,
        password_hash=await hash_password(login.password),
        display_name=login.display_name,
        role=login.role,
        created_at=now,
    )


async def seed_users(database_url: str, now: datetime) -> None:
    """Create each login that has no account; an existing account keeps its changes."""
    async with open_standalone_transaction(database_url) as session:
        for login in load_logins():
            if await find_user_by_email(session, login.email) is None:
                session.add(await build_user(login, now))
