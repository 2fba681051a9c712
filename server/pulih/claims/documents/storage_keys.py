"""The layout of the document storage: 256 directories, with renditions beside their document."""

import re
from uuid import uuid4

DIRECTORY_KEYS = tuple(f"{index:02x}" for index in range(256))

_FILE_KEY_PATTERN = re.compile(r"(?P<storage_key>[0-9a-f]{2}/[0-9a-f]{32})(\.[\w.-]+)?")


def generate_storage_key() -> str:
    file_name = uuid4().hex
    return f"{file_name[:2]}/{file_name}"


def get_directory_key(storage_key: str) -> str:
    return storage_key.partition("/")[0]


def get_thumbnail_key(storage_key: str) -> str:
    return f"{storage_key}.thumbnail.jpg"


def get_page_key(storage_key: str, page_number: int) -> str:
    return f"{storage_key}.page-{page_number}.jpg"


def parse_storage_key(file_key: str) -> str | None:
    """Return the `storage_key` that a file belongs to, or None if the server did not name it."""
    match = _FILE_KEY_PATTERN.fullmatch(file_key)
    return match["storage_key"] if match else None
