"""Argon2 password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Each hash takes 64 MiB, so the thread count bounds the memory of a burst of sign-ins.
MAX_CONCURRENT_HASHES = 1

# By default one hash runs four threads, which take the cores from the event loop.
password_context = CryptContext(schemes=["argon2"], argon2__parallelism=1)
_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="password-hash")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(
        _executor.submit(password_context.hash, _normalize_password(password))
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a `password_hash`, passlib verifies a dummy hash, so timing reveals no account."""
    return await asyncio.wrap_future(
        _executor.submit(password_context.verify, _normalize_password(password), password_hash)
    )


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they compose an accented letter.
    return unicodedata.normalize("NFC", password)
