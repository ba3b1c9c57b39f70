import asyncio
import threading

import pytest

from sidestand.services import password_hashing


@pytest.fixture
def use_cheap_hashes():
    """Override the suite's fixture, to test the production parameters."""


@pytest.mark.anyio
async def test_hash_is_argon2id_with_64_mb():
    assert (await password_hashing.hash_password("password")).startswith("$argon2id$v=19$m=65536,")


@pytest.mark.anyio
async def test_concurrent_hashes_share_a_bounded_number_of_threads(monkeypatch):
    thread_ids = set()
    compute_hash = password_hashing.CRYPT_CONTEXT.hash

    def record_thread(password):
        thread_ids.add(threading.get_ident())
        return compute_hash(password)

    monkeypatch.setattr(password_hashing.CRYPT_CONTEXT, "hash", record_thread)

    await asyncio.gather(*(password_hashing.hash_password("password") for _ in range(6)))

    assert 1 <= len(thread_ids) <= password_hashing.MAX_CONCURRENT_HASHES
    assert threading.get_ident() not in thread_ids
