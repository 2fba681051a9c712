"""Exporting, paying and discarding a batch."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from pulih.admin.forms import FormState, FormValues
from pulih.admin.pages import AdminPage, PageRenderer
from pulih.clock import get_malaysia_date
from pulih.dependencies import DatabaseSession, Now, Tasks
from pulih.fields.inputs import InvalidInputError
from pulih.payments import service
from pulih.payments.exports import ExportKind, build_export
from pulih.payments.inputs import DiscardInput, PaymentInput
from pulih.payments.models import BatchStatus, PaymentBatch
from pulih.payments.queries import get_batch
from pulih.task_queue import TaskName
from pulih.web.responses import build_download_response

PAYMENTS_PATH = "/admin/payments"
PAYMENT_TEMPLATE = "admin/payments/templates/pay.html"
DISCARD_TEMPLATE = "admin/payments/templates/discard.html"

router = APIRouter(prefix="/{batch_id:uuid}")


def get_batch_url(batch_id: UUID) -> str:
    return f"{PAYMENTS_PATH}/{batch_id}"


@router.post("/exports/{kind}")
async def export_batch(
    page: AdminPage, session: DatabaseSession, now: Now, batch_id: UUID, kind: ExportKind
) -> Response:
    """A POST, because an export is recorded and changes what a discard requires."""
    try:
        batch = await service.record_export(session, batch_id, kind, page.actor_user_id, now)
    except service.BatchClosedError as error:
        return _render_conflict(page, error.batch)
    file = await build_export(session, batch, kind, page.administrator.locale)
    await session.commit()
    return build_download_response(file.content, file.name, file.media_type)


@router.get("/pay")
async def show_payment_form(
    page: AdminPage, session: DatabaseSession, now: Now, batch_id: UUID
) -> Response:
    form = FormState({"paid_on": get_malaysia_date(now)})
    return _render_form(page, PAYMENT_TEMPLATE, form, await get_batch(session, batch_id))


@router.post("/pay")
async def mark_batch_paid(
    page: AdminPage,
    session: DatabaseSession,
    now: Now,
    tasks: Tasks,
    batch_id: UUID,
    values: FormValues,
) -> Response:
    try:
        payment = PaymentInput.parse_values(values, today=get_malaysia_date(now))
        await service.mark_batch_paid(session, batch_id, payment, page.actor_user_id, now)
    except InvalidInputError as error:
        form = FormState(values, error.errors_by_field)
        return _render_form(page, PAYMENT_TEMPLATE, form, await get_batch(session, batch_id))
    except service.BatchClosedError as error:
        return _render_conflict(page, error.batch)
    await session.commit()
    tasks.trigger_task(TaskName.DELIVER_PUSHES)
    return page.redirect_to_url(get_batch_url(batch_id), "payments.flash.paid")


@router.get("/discard")
async def show_discard_form(page: AdminPage, session: DatabaseSession, batch_id: UUID) -> Response:
    return _render_form(page, DISCARD_TEMPLATE, FormState(), await get_batch(session, batch_id))


@router.post("/discard")
async def discard_batch(
    page: AdminPage, session: DatabaseSession, now: Now, batch_id: UUID, values: FormValues
) -> Response:
    try:
        reason = DiscardInput.parse_values(values).discard_reason
        await service.discard_batch(session, batch_id, reason, page.actor_user_id, now)
    except InvalidInputError as error:
        form = FormState(values, error.errors_by_field)
        return _render_form(page, DISCARD_TEMPLATE, form, await get_batch(session, batch_id))
    except service.BatchClosedError as error:
        return _render_conflict(page, error.batch)
    await session.commit()
    return page.redirect_to_url(PAYMENTS_PATH, "payments.flash.discarded")


def _render_form(
    page: PageRenderer, template_path: str, form: FormState, batch: PaymentBatch
) -> Response:
    if batch.status != BatchStatus.UNPAID:
        return _render_conflict(page, batch)
    return page.render_form(template_path, form, batch=batch)


def _render_conflict(page: PageRenderer, batch: PaymentBatch) -> Response:
    return page.render_template(
        "admin/payments/templates/closed.html", HTTPStatus.CONFLICT, batch=batch
    )
