"""Argon2id password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Twice the cost of the OWASP minimum. One lane keeps a hash on one core, and 20 queued logins
# still finish within the 10 s request timeout of the app.
_hasher = CryptContext(
    schemes=["argon2"], argon2__memory_cost=46 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# A hash takes 46 MB, so a single thread bounds the memory of a burst of logins.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _hasher.hash, _normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check password. A password_hash of None (an unknown account) takes as long and fails."""
    if password_hash is None:
        await hash_password(password)
        return False
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        _executor, _hasher.verify, _normalize_password(password), password_hash
    )


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether "č" is one code point or "c" with a combining caron.
    return unicodedata.normalize("NFC", password)
