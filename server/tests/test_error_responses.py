import pytest

from pulih.limits import MAX_REQUEST_BODY_BYTES
from tests.support.clients import create_asgi_client
from tests.support.responses import get_error, list_invalid_fields


async def post_json(client, content):
    headers = {"Content-Type": "application/json"}
    return await client.post("/auth/revoke", content=content, headers=headers)


async def test_unknown_path_uses_error_format(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")
    assert response.json().keys() == {"code", "message", "fieldErrors", "reason"}


async def test_unsupported_method_uses_error_format(client):
    response = await client.get("/auth/session")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


@pytest.mark.parametrize(
    ("content", "expected_field"),
    [(b"{}", "refreshToken"), (b'{"refreshToken": "\\ud800"}', "refreshToken"), (b"{", "body")],
)
async def test_validation_error_names_wire_field(client, content, expected_field):
    response = await post_json(client, content)

    assert list_invalid_fields(response) == [expected_field]


@pytest.mark.parametrize(
    "content", [b"", b"\xff\xfe\xfd", b"[" * 50_000], ids=["empty", "binary", "nested"]
)
async def test_unparsable_body_is_validation_error(client, content):
    response = await post_json(client, content)

    assert get_error(response) == (422, "validation_failed")


async def test_body_at_limit_is_accepted(client):
    response = await post_json(client, b'{"refreshToken": ""}'.ljust(MAX_REQUEST_BODY_BYTES))

    assert response.status_code == 204


async def test_body_above_limit_is_refused(client):
    response = await post_json(client, b" " * (MAX_REQUEST_BODY_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_endless_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await post_json(client, generate_chunks())

    assert get_error(response) == (413, "payload_too_large")


async def test_unexpected_exception_reveals_no_detail(app, member, monkeypatch):
    async def raise_error(*arguments):
        raise RuntimeError("confidential detail")

    monkeypatch.setattr("pulih.profile.service.get_profile", raise_error)

    async with create_asgi_client(app, raise_app_exceptions=False) as client:
        response = await client.get("/me", headers=member.headers)

    assert get_error(response) == (500, "server_error")
    assert "confidential" not in response.text
