from datetime import timedelta

from sqlalchemy import delete

from peron.auth.models import AuthSession, EmailCode, OAuthGrant, OAuthRequest, ThrottleCounter
from peron.scheduling import JobContext

# An expired code is kept for a while, so that it is refused as expired and not as wrong.
RETENTION_AFTER_EXPIRY = timedelta(hours=1)


async def delete_expired_auth_rows(context: JobContext) -> None:
    cutoff = context.clock.now() - RETENTION_AFTER_EXPIRY
    for model in (AuthSession, EmailCode, OAuthGrant, OAuthRequest, ThrottleCounter):
        async with context.session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at < cutoff))
