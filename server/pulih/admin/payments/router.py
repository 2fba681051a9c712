"""The list of payment batches, and the page of one batch."""

from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.admin.forms import FormState, FormValues
from pulih.admin.pages import AdminPage, PageRenderer
from pulih.admin.pagination import NumberedPage, PageNumber, SearchQuery, load_page
from pulih.admin.payments import actions
from pulih.admin.search import match_every_word
from pulih.clock import get_malaysia_date
from pulih.dependencies import DatabaseSession, Now
from pulih.fields.inputs import InvalidInputError
from pulih.payments import creation, queries
from pulih.payments.inputs import NewBatchInput
from pulih.payments.models import PaymentBatch, PaymentItem

router = APIRouter(prefix=actions.PAYMENTS_PATH)
router.include_router(actions.router)


@router.get("")
async def show_batch_list(
    page: AdminPage, session: DatabaseSession, now: Now, page_number: PageNumber = 1
) -> Response:
    form = FormState({"cutoff_date": get_malaysia_date(now)})
    return await _render_list(page, session, form, page_number)


@router.post("")
async def create_batch(
    page: AdminPage, session: DatabaseSession, now: Now, values: FormValues
) -> Response:
    try:
        cutoff_date = NewBatchInput.parse_values(values, today=get_malaysia_date(now)).cutoff_date
        batch = await creation.create_batch(session, cutoff_date, page.actor_user_id, now)
    except InvalidInputError as error:
        await session.rollback()
        return await _render_list(page, session, FormState(values, error.errors_by_field))
    await session.commit()
    is_full = batch.claim_count == creation.MAX_BATCH_CLAIM_COUNT
    message_key = "payments.flash.created_full" if is_full else "payments.flash.created"
    return page.redirect_to_url(
        actions.get_batch_url(batch.id), message_key, count=batch.claim_count
    )


@router.get("/{batch_id:uuid}")
async def show_batch(
    page: AdminPage,
    session: DatabaseSession,
    batch_id: UUID,
    view: Literal["members", "claims"] = "members",
    query: SearchQuery = "",
    page_number: PageNumber = 1,
) -> Response:
    batch = await queries.get_batch(session, batch_id)
    member_columns = (col(PaymentItem.member_no), col(PaymentItem.member_name))
    rows: NumberedPage[object]
    if view == "members":
        matches = match_every_word(query, *member_columns)
        member_lines = queries.select_member_lines(batch_id).where(matches)
        rows = await load_page(session, member_lines, page_number)
    else:
        matches = match_every_word(query, *member_columns, col(PaymentItem.reference_no))
        claim_lines = queries.select_claim_lines(batch_id).where(matches)
        rows = await load_page(session, claim_lines, page_number)
    return page.render_template(
        "admin/payments/templates/batch.html", batch=batch, rows=rows, view=view, query=query
    )


async def _render_list(
    page: PageRenderer, session: AsyncSession, form: FormState, page_number: int = 1
) -> Response:
    batches = select(PaymentBatch).order_by(col(PaymentBatch.batch_no).desc())
    return page.render_form(
        "admin/payments/templates/list.html",
        form,
        rows=await load_page(session, batches, page_number),
        unbatched_sen=await queries.get_unbatched_total_sen(session),
        total_sen_by_status=await queries.get_total_sen_by_status(session),
    )
