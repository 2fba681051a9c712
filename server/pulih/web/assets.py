"""Stylesheets, fonts, scripts and icons that ship inside the package."""

import hashlib
from functools import cache
from pathlib import Path

from markupsafe import Markup
from starlette.staticfiles import StaticFiles

STATIC_PATH = "/static"
STATIC_DIRECTORY = Path(__file__).parent / "static"
ICON_DIRECTORY = Path(__file__).parent / "icons"

static_files = StaticFiles(directory=STATIC_DIRECTORY)


@cache
def get_static_url(relative_path: str) -> str:
    """Return the file's URL with a content hash, so that an upgrade bypasses browser caches."""
    content_hash = hashlib.sha256((STATIC_DIRECTORY / relative_path).read_bytes()).hexdigest()
    return f"{STATIC_PATH}/{relative_path}?version={content_hash[:12]}"


@cache
def load_icon(name: str) -> Markup:
    """Return the SVG source of an Ionicons icon. Inline SVG inherits the text colour."""
    return Markup((ICON_DIRECTORY / f"{name}.svg").read_text(encoding="utf-8"))
