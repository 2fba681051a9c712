from fastapi import APIRouter, Response

from pulih.admin.overview.checklist import load_checklist
from pulih.admin.overview.queues import OVERDUE_AGE, list_queue_summaries
from pulih.admin.overview.spending import load_spending_chart
from pulih.admin.overview.warnings import list_warnings
from pulih.admin.pages import AdminPage
from pulih.admin.urls import ADMIN_PATH
from pulih.allocations.totals import get_year_totals
from pulih.clock import get_malaysia_date
from pulih.dependencies import AppSettings, DatabaseSession, Now

router = APIRouter()


@router.get(ADMIN_PATH)
async def show_overview(
    page: AdminPage, session: DatabaseSession, settings: AppSettings, now: Now
) -> Response:
    today = get_malaysia_date(now)
    return page.render_template(
        "admin/overview/templates/overview.html",
        organisation_name=settings.organisation_name,
        today=today,
        warnings=await list_warnings(session, settings, now),
        checklist=await load_checklist(session, today.year),
        totals=await get_year_totals(session, today.year),
        chart=await load_spending_chart(session, today),
        queues=await list_queue_summaries(session, now),
        overdue_days=OVERDUE_AGE.days,
    )
