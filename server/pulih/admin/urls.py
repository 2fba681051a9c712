"""Paths inside the back office."""

import re
from urllib.parse import quote, urlencode

from fastapi import Request
from fastapi.routing import iter_route_contexts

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
    """Return the URL of the page to load after a sign-in, a language change or a failure."""
    if request.method != "GET" and (page_path := _find_page_path(request)) != request.url.path:
        return quote(page_path)
    return build_url(request, page=request.query_params.get("page"), lang=None)


def build_sign_in_url(request: Request, next_url: str) -> str:
    """After a POST, the sign-in page also says that nothing was saved."""
    url = f"{SIGN_IN_PATH}?{urlencode({'next': next_url})}"
    return f"{url}&unsaved=true" if request.method == "POST" else url


def _find_page_path(request: Request) -> str:
    """Return the request's path if it has a page, and otherwise the nearest ancestor that has."""
    page_patterns = [
        route.path_regex
        for route in iter_route_contexts(request.app.routes)
        if "GET" in (route.methods or ())
    ]
    path = request.url.path
    while path and not any(pattern.match(path) for pattern in page_patterns):
        path = path.rpartition("/")[0]
    return path
