from fastapi import APIRouter, BackgroundTasks

from peron.auth.dependencies import CurrentUser, LockedUser, OidcClients
from peron.auth.oauth.service import revoke_provider_grant
from peron.auth.sessions import revoke_user_sessions
from peron.dependencies import CurrentTime, DatabaseSession
from peron.users import service
from peron.users.schemas import ProfileUpdate, UserProfile

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_profile(user: CurrentUser, now: CurrentTime) -> UserProfile:
    return UserProfile.from_user(user, now)


@router.patch("")
async def update_profile(body: ProfileUpdate, user: LockedUser, now: CurrentTime) -> UserProfile:
    """Refusals: `display_name_too_short`, `display_name_too_long`, `display_name_invalid`."""
    service.update_profile(user, body)
    return UserProfile.from_user(user, now)


@router.delete("", status_code=204)
async def delete_account(
    user: LockedUser,
    session: DatabaseSession,
    oidc_clients: OidcClients,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the profile, sessions, favourites, rides and flags. Reports stay, with no author."""
    await revoke_user_sessions(session, user.id)
    await session.delete(user)
    background_tasks.add_task(revoke_provider_grant, oidc_clients, user)
