"""Keeps the text of a form that is submitted after its sign-in session ended.

Such a submission is never applied. Its text is stored as a draft, which fills the same form once,
for the administrator to whom the form was served. Saving that form takes a current CSRF token.
"""

from datetime import datetime, timedelta
from typing import Annotated, NamedTuple
from uuid import UUID, uuid4

from fastapi import Depends, Query, Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY

from pulih.admin.cookies import is_valid_signature, sign_value
from pulih.admin.csrf import CSRF_FIELD, has_valid_csrf_token
from pulih.admin.dependencies import CurrentAdministrator, OptionalAdministrator
from pulih.admin.forms import FormState, read_form_values
from pulih.admin.models import FormDraft
from pulih.admin.urls import build_sign_in_url, build_url
from pulih.dependencies import AppSettings, DatabaseSessionFactory, Now
from pulih.limits import MAX_REQUEST_BODY_BYTES
from pulih.settings import Settings

DRAFT_TOKEN_FIELD = "draft_token"
DRAFT_LIFETIME = timedelta(hours=24)


class ExpiredFormError(Exception):
    """The form was stored as a draft. `redirect_url` leads to the page that restores it."""

    def __init__(self, redirect_url: str) -> None:
        super().__init__("the form's sign-in session has ended")
        self.redirect_url = redirect_url


class _DraftKey(NamedTuple):
    draft_id: UUID
    user_id: UUID


def create_draft_token(user_id: UUID, path: str, settings: Settings) -> str:
    """Return a token that permits storing one draft of the form at `path`, for `user_id`."""
    key = f"{uuid4()}:{user_id}"
    return f"{key}.{sign_value('draft', f'{key}:{path}', settings)}"


async def store_expired_form(
    request: Request,
    administrator: OptionalAdministrator,
    session_factory: DatabaseSessionFactory,
    settings: AppSettings,
    now: Now,
) -> None:
    """Raise ExpiredFormError, or leave the request to the sign-in and CSRF checks."""
    # The body of a file upload is not read before the sign-in check.
    if request.method != "POST" or request.scope[MAX_BODY_SIZE_SCOPE_KEY] > MAX_REQUEST_BODY_BYTES:
        return
    if administrator and await has_valid_csrf_token(request, settings):
        return
    values = await read_form_values(request)
    values.pop(CSRF_FIELD, None)
    key = _parse_draft_token(values.pop(DRAFT_TOKEN_FIELD, ""), request.url.path, settings)
    if key is None or (administrator and administrator.user_id != key.user_id):
        return

    content = {"field_values": values, "expires_at": now + DRAFT_LIFETIME}
    async with session_factory.begin() as session:
        await session.exec(
            insert(FormDraft)
            .values(id=key.draft_id, user_id=key.user_id, path=request.url.path, **content)
            .on_conflict_do_update(index_elements=["id"], set_=content)
        )
    form_url = build_url(request, draft=key.draft_id)
    # The administrator may have signed in again already, in another tab.
    raise ExpiredFormError(form_url if administrator else build_sign_in_url(request, form_url))


async def consume_draft(
    request: Request,
    administrator: CurrentAdministrator,
    session_factory: DatabaseSessionFactory,
    now: Now,
    draft_id: Annotated[UUID | None, Query(alias="draft")] = None,
) -> FormState | None:
    """Delete and return the draft that the URL names, if it is the administrator's."""
    if draft_id is None or request.method != "GET":
        return None
    statement = delete(FormDraft).where(
        col(FormDraft.id) == draft_id,
        col(FormDraft.user_id) == administrator.user_id,
        col(FormDraft.path) == request.url.path,
        col(FormDraft.expires_at) > now,
    )
    async with session_factory.begin() as session:
        values = await session.scalar(statement.returning(col(FormDraft.field_values)))
    return None if values is None else FormState(values)


RestoredForm = Annotated[FormState | None, Depends(consume_draft)]


async def delete_expired_drafts(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(FormDraft).where(col(FormDraft.expires_at) <= now))


def _parse_draft_token(token: str, path: str, settings: Settings) -> _DraftKey | None:
    key, _, signature = token.partition(".")
    if not is_valid_signature(signature, "draft", f"{key}:{path}", settings):
        return None
    return _DraftKey(*map(UUID, key.split(":")))
