import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from pulih.admin.router import router
from tests.support.pages import get_texts

SESSION_PATHS = ("/admin/sign-in", "/admin/sign-out", "/admin/language")
ROUTES = [
    (method, route.path) for route in iter_route_contexts(router.routes) for method in route.methods
]
PROTECTED_ROUTES = [(method, path) for method, path in ROUTES if path not in SESSION_PATHS]
POST_PATHS = [path for method, path in ROUTES if method == "POST"]
STATIC_PAGE_PATHS = [path for method, path in ROUTES if method == "GET" and "{" not in path]


def fill_path_parameters(path):
    return re.sub(r"\{.*?\}", str(uuid4()), path)


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_route_requires_administrator(client, method, path):
    response = await client.request(method, fill_path_parameters(path))

    assert response.headers["location"].startswith("/admin/sign-in?")


@pytest.mark.parametrize("path", POST_PATHS)
async def test_post_requires_csrf_token(admin_client, path):
    response = await admin_client.post(fill_path_parameters(path), {"csrf_token": "invalid"})

    assert (response.status_code, get_texts(response, "h1")) == (403, ["This form has expired"])


@pytest.mark.parametrize("path", STATIC_PAGE_PATHS)
async def test_page_of_empty_database_has_security_policy(admin_client, path):
    response = await admin_client.get(path, lang="ms")

    assert response.status_code == 200
    assert response.headers["content-security-policy"].startswith("default-src 'none'")
