"""Storage for document files, addressed by keys that the server generates."""

import asyncio
import os
import re
from collections.abc import AsyncIterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import Protocol
from uuid import uuid4

import aiofiles
from aiofiles.threadpool.binary import AsyncBufferedReader

from pulih.errors import ConfigurationError

STREAM_CHUNK_BYTES = 256 * 1024
# No segment starts with a dot, so a key cannot leave the root directory.
_KEY_PATTERN = re.compile(r"[\w-][\w.-]*(/[\w-][\w.-]*)*", re.ASCII)


@dataclass(frozen=True)
class StoredFile:
    key: str
    byte_count: int
    modified_at: datetime


class DocumentStorage(Protocol):
    async def write_file(self, key: str, content: bytes) -> None:
        """Store `content` atomically. It is durable when the call returns."""

    async def read_file(self, key: str) -> bytes:
        """Return the content, or raise FileNotFoundError."""

    async def open_stream(self, key: str) -> AsyncIterator[bytes]:
        """Return the content in chunks, or raise FileNotFoundError.

        Deleting the file afterwards does not truncate the stream.
        """

    async def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""

    async def list_files(self, directory_key: str) -> list[StoredFile]:
        """Return the files of one directory, including those of interrupted writes."""


class DirectoryDocumentStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(_write_atomically, self._resolve_path(key), content)

    async def read_file(self, key: str) -> bytes:
        async with aiofiles.open(self._resolve_path(key), "rb") as file:
            return await file.read()

    async def open_stream(self, key: str) -> AsyncIterator[bytes]:
        return _read_chunks(await aiofiles.open(self._resolve_path(key), "rb"))

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread(self._resolve_path(key).unlink, missing_ok=True)

    async def list_files(self, directory_key: str) -> list[StoredFile]:
        return await asyncio.to_thread(
            _scan_directory, self._resolve_path(directory_key), directory_key
        )

    def _resolve_path(self, key: str) -> Path:
        if not _KEY_PATTERN.fullmatch(key):
            raise ValueError(f"key={key!r} is not a valid storage key")
        return self._root_directory / key


def prepare_document_directory(directory: Path) -> None:
    """Create `directory` if it is missing. Raises ConfigurationError unless it is writable."""
    message = f"DOCUMENT_DIRECTORY={directory} must be a directory that this user can write to."
    try:
        _create_directory(directory)
    except OSError as error:
        raise ConfigurationError(f"{message} {error.strerror}.") from error
    if not os.access(directory, os.W_OK | os.X_OK):
        raise ConfigurationError(message)


async def _read_chunks(file: AsyncBufferedReader) -> AsyncIterator[bytes]:
    try:
        while chunk := await file.read(STREAM_CHUNK_BYTES):
            yield chunk
    finally:
        await file.close()


def _write_atomically(path: Path, content: bytes) -> None:
    _create_directory(path.parent)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        temporary_path.touch(mode=0o600, exist_ok=False)
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    except OSError:
        temporary_path.unlink(missing_ok=True)
        raise
    _sync_directory(path.parent)


def _create_directory(directory: Path) -> None:
    if directory.is_dir():
        return
    _create_directory(directory.parent)
    directory.mkdir(mode=0o700, exist_ok=True)
    _sync_directory(directory.parent)


def _sync_directory(directory: Path) -> None:
    """Make the entries of `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _scan_directory(directory: Path, directory_key: str) -> list[StoredFile]:
    if not directory.is_dir():
        return []
    files = []
    with os.scandir(directory) as entries:
        for entry in entries:
            key = f"{directory_key}/{entry.name}"
            if not _KEY_PATTERN.fullmatch(key) or not entry.is_file():
                continue
            # A concurrent request can delete or rename a file during the scan.
            with suppress(FileNotFoundError):
                status = entry.stat()
                modified_at = datetime.fromtimestamp(status.st_mtime, UTC)
                files.append(StoredFile(key, status.st_size, modified_at))
    return files
