"""Argon2 password hashes, computed off the event loop.

A hash takes about 100 ms and 64 MB. Commit before awaiting one, so that a queue of hashes holds
no database connection.
"""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

MAX_CONCURRENT_HASHES = 2

CRYPT_CONTEXT = CryptContext(schemes=["argon2"])
HASH_EXECUTOR = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="password-hash")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(
        HASH_EXECUTOR.submit(CRYPT_CONTEXT.hash, normalize_password(password))
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None fails, and takes as long as a wrong password."""
    return await asyncio.wrap_future(
        HASH_EXECUTOR.submit(CRYPT_CONTEXT.verify, normalize_password(password), password_hash)
    )


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFKC", password)
