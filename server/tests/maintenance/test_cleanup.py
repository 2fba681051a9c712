from datetime import timedelta

import pytest
from sqlmodel import select

from pulih.auth.models import PasswordLink, SignInSession, ThrottleCounter
from pulih.claims.documents.storage_keys import generate_storage_key, get_thumbnail_key
from pulih.maintenance.cleanup import MIN_ORPHAN_AGE, run_cleanup


@pytest.fixture
def cleanup_time(now):
    return now + MIN_ORPHAN_AGE + timedelta(seconds=1)


async def test_deletes_only_expired_records(session_factory, session, storage, member, now):
    session.add(SignInSession(user_id=member.user.id, created_at=now, expires_at=now))
    session.add(PasswordLink(token_hash="expired", user_id=member.user.id, expires_at=now))
    session.add(ThrottleCounter(key_hash="expired", attempt_count=1, expires_at=now))
    await session.commit()

    await run_cleanup(session_factory, storage, now)

    assert list(await session.exec(select(SignInSession.id))) == [member.sign_in_session.id]
    assert list(await session.exec(select(PasswordLink))) == []
    assert list(await session.exec(select(ThrottleCounter))) == []


@pytest.mark.parametrize("suffix", ["", ".thumbnail.jpg", ".tmp"])
async def test_deletes_orphan_file(session_factory, storage, document, cleanup_time, suffix):
    await storage.write_file(generate_storage_key() + suffix, b"orphan")

    await run_cleanup(session_factory, storage, cleanup_time)

    assert list(storage.files) == [document.storage_key]


async def test_keeps_rendition_of_document(session_factory, storage, document, cleanup_time):
    thumbnail_key = get_thumbnail_key(document.storage_key)
    await storage.write_file(thumbnail_key, b"thumbnail")

    await run_cleanup(session_factory, storage, cleanup_time)

    assert thumbnail_key in storage.files


@pytest.mark.usefixtures("document")
async def test_keeps_file_of_uncommitted_upload(session_factory, storage, now):
    storage_key = generate_storage_key()
    await storage.write_file(storage_key, b"upload")

    await run_cleanup(session_factory, storage, now + timedelta(minutes=5))

    assert storage_key in storage.files


@pytest.mark.usefixtures("document")
async def test_keeps_file_that_server_did_not_name(session_factory, storage, cleanup_time):
    await storage.write_file("db/backup.sql", b"backup")

    await run_cleanup(session_factory, storage, cleanup_time)

    assert "db/backup.sql" in storage.files


async def test_keeps_files_when_database_is_empty(session_factory, storage, cleanup_time, caplog):
    storage_key = generate_storage_key()
    await storage.write_file(storage_key, b"receipt")

    await run_cleanup(session_factory, storage, cleanup_time)

    assert storage_key in storage.files
    assert "orphan_file_count=1 exceeds document_count=0" in caplog.text
