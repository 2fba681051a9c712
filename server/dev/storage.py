"""The stand-in for the document directory."""

from collections.abc import AsyncIterator
from datetime import datetime

from pulih.clock import Clock
from pulih.storage import StoredFile


class InMemoryDocumentStorage:
    def __init__(self, clock: Clock) -> None:
        self.files: dict[str, bytes] = {}
        self._modification_times: dict[str, datetime] = {}
        self._clock = clock

    async def write_file(self, key: str, content: bytes) -> None:
        self.files[key] = content
        self._modification_times[key] = self._clock.get_current_time()

    async def read_file(self, key: str) -> bytes:
        if key not in self.files:
            raise FileNotFoundError(f"key={key!r} is not stored")
        return self.files[key]

    async def open_stream(self, key: str) -> AsyncIterator[bytes]:
        content = await self.read_file(key)

        async def read_chunks() -> AsyncIterator[bytes]:
            yield content

        return read_chunks()

    async def delete_file(self, key: str) -> None:
        self.files.pop(key, None)

    async def list_files(self, directory_key: str) -> list[StoredFile]:
        return [
            StoredFile(key, len(content), self._modification_times[key])
            for key, content in self.files.items()
            if key.rpartition("/")[0] == directory_key
        ]
