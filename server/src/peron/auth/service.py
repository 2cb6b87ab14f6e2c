"""The flows of email accounts.

Unlike other services, these open their own short transactions: a counted attempt must outlive its
refusal, and no pooled connection may wait for Argon2 or for the SMTP server.
"""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from peron.auth import codes, throttles
from peron.auth.errors import (
    AccountNotFoundError,
    EmailAlreadyRegisteredError,
    InvalidCredentialsError,
    MailUnavailableError,
)
from peron.auth.mail import send_code_mail
from peron.auth.passwords import hash_password, verify_password
from peron.auth.schemas import (
    CodeRequest,
    LoginRequest,
    PasswordResetRequest,
    RegistrationRequest,
    SessionResponse,
)
from peron.auth.sessions import revoke_user_sessions, start_session
from peron.database import SessionFactory
from peron.settings import ApiSettings
from peron.users.models import AuthProvider, User


async def send_code(
    session_factory: SessionFactory, settings: ApiSettings, request: CodeRequest, now: datetime
) -> None:
    """Mail a code. An SMTP outage keeps the previous code and does not count towards the limit."""
    throttle = throttles.build_code_throttle(settings, request.email)
    async with session_factory.begin() as session:
        await throttles.count_request(session, throttle, now)

    code = codes.generate_code()
    try:
        await send_code_mail(settings, request.email, code, request.language)
    except MailUnavailableError:
        async with session_factory.begin() as session:
            await throttles.discount_request(session, throttle)
        raise

    async with session_factory.begin() as session:
        await codes.store_code(session, settings, request.email, code, now)


async def register_user(
    session_factory: SessionFactory,
    settings: ApiSettings,
    request: RegistrationRequest,
    now: datetime,
) -> SessionResponse:
    await codes.check_code(session_factory, settings, request.email, request.code, now)
    password_hash = await hash_password(request.password)

    async with session_factory.begin() as session:
        await codes.consume_code(session, settings, request.email, request.code)
        user = await session.scalar(
            insert(User)
            .values(
                auth_provider=AuthProvider.EMAIL,
                email=request.email,
                password_hash=password_hash,
                display_name=request.display_name,
                language=request.language,
                created_at=now,
            )
            .on_conflict_do_nothing(index_elements=[User.email])
            .returning(User)
        )
        if user is None:
            # The rollback restores the code, so it can still reset the password.
            raise EmailAlreadyRegisteredError("this email already has an account")
        return start_session(session, settings, user, now)


async def log_in(
    session_factory: SessionFactory, settings: ApiSettings, request: LoginRequest, now: datetime
) -> SessionResponse:
    throttle = throttles.build_login_throttle(settings, request.email)
    async with session_factory.begin() as session:
        await throttles.count_request(session, throttle, now)
        password_hash = await session.scalar(
            select(User.password_hash).where(User.email == request.email)
        )

    if not await verify_password(request.password, password_hash):
        raise InvalidCredentialsError("the email or the password is wrong")

    async with session_factory.begin() as session:
        user = await session.scalar(
            select(User)
            .where(User.email == request.email, User.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if user is None:
            raise InvalidCredentialsError("the password changed during the login")
        await throttles.reset_throttle(session, throttle)
        return start_session(session, settings, user, now)


async def reset_password(
    session_factory: SessionFactory,
    settings: ApiSettings,
    request: PasswordResetRequest,
    now: datetime,
) -> SessionResponse:
    await codes.check_code(session_factory, settings, request.email, request.code, now)
    password_hash = await hash_password(request.password)

    async with session_factory.begin() as session:
        await codes.consume_code(session, settings, request.email, request.code)
        user = await session.scalar(
            update(User)
            .where(User.email == request.email)
            .values(password_hash=password_hash)
            .returning(User)
        )
        if user is None:
            # The rollback restores the code, so it can still create the account.
            raise AccountNotFoundError("this email has no account")
        await revoke_user_sessions(session, user.id)
        await throttles.reset_throttle(
            session, throttles.build_login_throttle(settings, request.email)
        )
        return start_session(session, settings, user, now)
