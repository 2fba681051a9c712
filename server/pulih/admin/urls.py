"""Paths inside the back office."""

import re
from urllib.parse import quote, urlencode

from fastapi import Request

ADMIN_PATH = "/admin"
SIGN_IN_PATH = "/admin/sign-in"

_ADMIN_URL_PATTERN = re.compile(rf"{ADMIN_PATH}(?:[/?]|\Z)")


def is_admin_url(url: str) -> bool:
    return _ADMIN_URL_PATTERN.match(url) is not None


def sanitize_redirect_url(url: str) -> str:
    """Return `url` if it is inside the back office, and otherwise the overview's path."""
    return url if is_admin_url(url) else ADMIN_PATH


def build_url(request: Request, **changes: object) -> str:
    """Return the request's URL with changed query parameters. None removes a parameter.

    `page` is removed unless it is given, because a changed filter starts at the first page.
    """
    parameters = {**request.query_params, "page": None, **changes}
    query = urlencode({name: value for name, value in parameters.items() if value is not None})
    path = quote(request.url.path)
    return f"{path}?{query}" if query else path


def get_section_path(request: Request) -> str:
    """Return the first two path segments, such as `/admin/staff`."""
    return "/".join(request.url.path.split("/")[:3])


def get_return_url(request: Request) -> str:
    """Return the URL to load after a sign-in or a language change. A POST is not repeatable."""
    if request.method != "GET":
        return get_section_path(request)
    return build_url(request, page=request.query_params.get("page"), lang=None)
