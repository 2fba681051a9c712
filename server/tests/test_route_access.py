"""Calls every route as each kind of caller, and compares the results with the access table."""

from collections import defaultdict
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.support.admin import load_csrf_token, submit_sign_in_form
from tests.support.documents import build_receipt

OWNER = frozenset({"owner"})
REVIEWERS = frozenset({"verifier", "approver"})
ADMINISTRATOR = frozenset({"administrator"})
MEMBERS = OWNER | REVIEWERS | ADMINISTRATOR | {"other_member"}
ANYONE = MEMBERS | {"anonymous", "deactivated"}

ROUTES_BY_ALLOWED_CALLERS = {
    ANYONE: [
        "GET /openapi.json",
        "GET,HEAD /health",
        "POST /auth/session",
        "POST /auth/refresh",
        "POST /auth/revoke",
        "POST /auth/password-reset",
        "GET,POST /set-password",
        "GET /cards/{memberNo}",
        "GET,POST /admin/sign-in",
        "POST /admin/language",
        "POST /admin/sign-out",
    ],
    MEMBERS: [
        "GET,PATCH /me",
        "PUT /me/password",
        "PUT /me/push-token",
        "GET /allocations",
        "GET /centres",
        "GET,POST /claims",
        "GET /notifications",
        "POST /notifications/read",
    ],
    OWNER | REVIEWERS: [
        "GET /claims/{claimId}",
        "POST /claims/{claimId}/actions",
        "GET /documents/{documentId}",
        "GET /documents/{documentId}/thumbnail",
        "GET /documents/{documentId}/pages/{pageNumber}",
    ],
    OWNER: [
        "PUT,DELETE /claims/{claimId}",
        "POST /claims/{claimId}/documents",
        "DELETE /documents/{documentId}",
    ],
    REVIEWERS: ["GET /review-queue", "GET /review-queue/counts"],
    ADMINISTRATOR: [
        "GET /admin",
        "GET /admin/staff",
        "POST /admin/staff/invitations",
        "GET,POST /admin/staff/new",
        "GET /admin/staff/{user_id}",
        "GET,POST /admin/staff/{user_id}/edit",
        "POST /admin/staff/{user_id}/invitation",
        "POST /admin/staff/{user_id}/invitation-link",
        "POST /admin/staff/{user_id}/card-code",
        "POST /admin/staff/{user_id}/deactivate",
        "POST /admin/staff/{user_id}/reactivate",
        "GET,POST /admin/staff/{user_id}/dependants/new",
        "GET,POST /admin/staff/{user_id}/dependants/{dependant_id}",
        "GET /admin/allocations",
        "GET,POST /admin/allocations/{year}/{user_id}",
        "GET /admin/allocations/new-year",
        "GET,POST /admin/allocations/new-year/{year}",
        "GET /admin/centres",
        "GET,POST /admin/centres/new",
        "GET,POST /admin/centres/{centre_id}",
        "POST /admin/centres/{centre_id}/delete",
        "GET /admin/claims",
        "GET /admin/claims/{claim_id}",
        "GET /admin/audit",
        "GET,POST /admin/imports",
        "GET /admin/imports/templates/{kind}.{extension}",
        "GET,POST /admin/imports/{upload_id}",
        "GET,POST /admin/payments",
        "GET /admin/payments/{batch_id}",
        "POST /admin/payments/{batch_id}/exports/{kind}",
        "GET,POST /admin/payments/{batch_id}/pay",
        "GET,POST /admin/payments/{batch_id}/discard",
    ],
}
ACCESS_TABLE = {
    (method, path): allowed_callers
    for allowed_callers, routes in ROUTES_BY_ALLOWED_CALLERS.items()
    for methods, path in map(str.split, routes)
    for method in methods.split(",")
}
# The static files are public. tests/updates/ covers the WebSocket's authentication.
ROUTES_WITHOUT_METHOD = {(None, "/static/{path}"), (None, "/updates")}
# It ends the caller's session, and its success is the same redirect as a denial.
SIGN_OUT_ROUTE = ("POST", "/admin/sign-out")

ACCOUNT_FIELDS_BY_CALLER = {
    "other_member": {},
    "verifier": {"roles": ["verifier"]},
    "approver": {"roles": ["approver"]},
    "administrator": {"is_administrator": True},
    "deactivated": {"roles": ["verifier", "approver"], "is_administrator": True},
}


@pytest.fixture(params=sorted(ANYONE))
async def caller(request, client, accounts, member):
    """Gives `client` every credential that this kind of caller can obtain."""
    caller = request.param
    if caller == "anonymous":
        return caller
    fields = ACCOUNT_FIELDS_BY_CALLER.get(caller)
    account = member if caller == "owner" else await accounts.create_member(**fields)
    client.headers.update(account.headers)
    await submit_sign_in_form(client, account.user.email)
    if caller == "deactivated":
        await accounts.update_user(account, is_active=False)
    return caller


@pytest.fixture
async def call_route(caller, client, accounts, claims, member):
    """Returns a function that reaches the access check and leaves the claim unchanged."""
    claim = await claims.create_claim(member, "verified")
    detail = (await client.get(f"/claims/{claim.id}", headers=member.headers)).json()
    path_parameters = defaultdict(
        uuid4,
        claimId=claim.id,
        documentId=detail["documents"][0]["id"],
        pageNumber=1,
        memberNo=member.member.member_no,
    )
    query = {
        "version": claim.version,
        "verificationCode": member.member.card_verification_code,
        "token": (await accounts.create_password_link(member)).partition("token=")[2],
    }
    default_body = {"data": {"csrf_token": await load_csrf_token(client)}}
    body_by_path = {
        "/claims/{claimId}": {"json": detail | {"notes": "Changed"}},
        "/claims/{claimId}/actions": {"json": {"action": "cancel", "version": claim.version + 1}},
        "/claims/{claimId}/documents": {
            "data": {"id": str(uuid4()), "kind": "receipt"},
            "files": {"file": build_receipt()},
        },
    }

    async def send_request(method, path):
        body = {} if method in ("GET", "HEAD") else body_by_path.get(path, default_body)
        return await client.request(method, path.format_map(path_parameters), params=query, **body)

    return send_request


def is_denied(response):
    # In the back office, a 404 for a generated id shows that the caller passed the access check.
    if response.url.path.startswith("/admin"):
        location = response.headers.get("Location", "")
        return location.startswith("/admin/sign-in") or response.status_code == 403
    return response.status_code in (401, 403, 404)


def test_access_table_lists_every_route(app):
    routes = {
        (method, route.path_format)
        for route in iter_route_contexts(app.routes)
        for method in route.methods or [None]
    }

    assert routes == ACCESS_TABLE.keys() | ROUTES_WITHOUT_METHOD


async def test_caller_reaches_only_allowed_routes(caller, call_route):
    routes = [route for route in ACCESS_TABLE if route != SIGN_OUT_ROUTE]

    reached_routes = {route for route in routes if not is_denied(await call_route(*route))}

    assert reached_routes == {route for route in routes if caller in ACCESS_TABLE[route]}
