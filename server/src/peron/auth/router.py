from fastapi import APIRouter, Depends, Response

from peron.auth import service
from peron.auth.dependencies import SessionId, throttle_client_address
from peron.auth.schemas import (
    CodeRequest,
    LoginRequest,
    PasswordResetRequest,
    RegistrationRequest,
    SessionResponse,
)
from peron.auth.sessions import revoke_session
from peron.dependencies import AppSessionFactory, AppSettings, CurrentTime, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])

ADDRESS_THROTTLE = [Depends(throttle_client_address)]


@router.post("/codes", status_code=202, response_class=Response, dependencies=ADDRESS_THROTTLE)
async def send_code(
    body: CodeRequest, session_factory: AppSessionFactory, settings: AppSettings, now: CurrentTime
) -> None:
    """Mail a six-digit code for sign-up or password reset, whether or not the account exists.

    Refusals: `email_invalid`, `too_many_requests`, `mail_unavailable`.
    """
    await service.send_code(session_factory, settings, body, now)


@router.post("/register", dependencies=ADDRESS_THROTTLE)
async def register_user(
    body: RegistrationRequest,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    now: CurrentTime,
) -> SessionResponse:
    """Create an account.

    Refusals: `email_invalid`, `code_*`, `password_*`, `display_name_*`, `too_many_requests` and,
    only with a valid code, `email_already_registered`; that code can still reset the password.
    """
    return await service.register_user(session_factory, settings, body, now)


@router.post("/login", dependencies=ADDRESS_THROTTLE)
async def log_in(
    body: LoginRequest, session_factory: AppSessionFactory, settings: AppSettings, now: CurrentTime
) -> SessionResponse:
    """Refusals: `email_invalid`, `invalid_credentials` (401), `too_many_requests`."""
    return await service.log_in(session_factory, settings, body, now)


@router.post("/password-reset", dependencies=ADDRESS_THROTTLE)
async def reset_password(
    body: PasswordResetRequest,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    now: CurrentTime,
) -> SessionResponse:
    """Set a new password, revoke every session and start a new one.

    Refusals: `email_invalid`, `code_*`, `password_*`, `too_many_requests` and, only with a valid
    code, `account_not_found`; that code can still create the account.
    """
    return await service.reset_password(session_factory, settings, body, now)


@router.post("/logout", status_code=204)
async def log_out(session_id: SessionId, session: DatabaseSession) -> None:
    """Revoke the session of the bearer token. Idempotent."""
    await revoke_session(session, session_id)
