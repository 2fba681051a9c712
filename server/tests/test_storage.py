import errno
import stat

import pytest

from dev.storage import InMemoryDocumentStorage
from pulih.storage import STREAM_CHUNK_BYTES, DirectoryDocumentStorage


@pytest.fixture
def directory_storage(tmp_path):
    return DirectoryDocumentStorage(tmp_path)


@pytest.fixture(params=["directory", "memory"])
def storage(request, directory_storage, clock):
    """Runs a test on both implementations, so that the stand-in stays faithful."""
    return directory_storage if request.param == "directory" else InMemoryDocumentStorage(clock)


async def test_write_replaces_content(storage):
    await storage.write_file("ab/receipt", b"first")

    await storage.write_file("ab/receipt", b"second")

    assert await storage.read_file("ab/receipt") == b"second"


async def test_stream_yields_whole_content(storage):
    content = b"x" * (STREAM_CHUNK_BYTES + 1)
    await storage.write_file("ab/receipt", content)

    chunks = [chunk async for chunk in await storage.open_stream("ab/receipt")]

    assert b"".join(chunks) == content


async def test_open_stream_survives_deletion_of_its_file(storage):
    await storage.write_file("ab/receipt", b"content")
    stream = await storage.open_stream("ab/receipt")

    await storage.delete_file("ab/receipt")

    assert [chunk async for chunk in stream] == [b"content"]


@pytest.mark.parametrize("method_name", ["read_file", "open_stream"])
async def test_missing_file_raises(storage, method_name):
    with pytest.raises(FileNotFoundError):
        await getattr(storage, method_name)("ab/missing")


async def test_listing_excludes_other_directories(storage):
    await storage.write_file("abc/receipt", b"content")

    assert await storage.list_files("ab") == []


async def test_delete_is_idempotent(storage):
    await storage.write_file("ab/kept", b"12345")
    await storage.write_file("ab/deleted", b"1")
    await storage.delete_file("ab/deleted")

    await storage.delete_file("ab/deleted")

    assert [(file.key, file.byte_count) for file in await storage.list_files("ab")] == [
        ("ab/kept", 5)
    ]


@pytest.mark.parametrize("key", ["", "../outside", "/absolute", "ab/../../outside", "a\0b"])
async def test_key_outside_root_directory_is_refused(directory_storage, key):
    with pytest.raises(ValueError, match="not a valid storage key"):
        await directory_storage.read_file(key)


async def test_file_is_readable_by_owner_only(directory_storage, tmp_path):
    await directory_storage.write_file("ab/receipt", b"content")

    assert stat.S_IMODE((tmp_path / "ab/receipt").stat().st_mode) == 0o600


async def test_failed_write_keeps_previous_content(directory_storage, monkeypatch):
    await directory_storage.write_file("ab/receipt", b"previous")

    def fail_sync(descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", fail_sync)

    with pytest.raises(OSError, match="No space left"):
        await directory_storage.write_file("ab/receipt", b"replacement")

    assert [file.key for file in await directory_storage.list_files("ab")] == ["ab/receipt"]
    assert await directory_storage.read_file("ab/receipt") == b"previous"
