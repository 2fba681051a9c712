"""The form that starts a year with one limit for each staff category."""

from collections.abc import Mapping
from hashlib import sha256
from typing import Annotated

from fastapi import APIRouter, Depends, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.admin.forms import FormState, FormValues, format_amount_input
from pulih.admin.pages import AdminPage
from pulih.allocations import new_year
from pulih.allocations.new_year import UnallocatedCategory
from pulih.allocations.totals import get_year_totals
from pulih.clock import get_malaysia_date
from pulih.dependencies import DatabaseSession, Now
from pulih.errors import DomainError, ErrorCode
from pulih.fields.errors import FieldError
from pulih.fields.inputs import InvalidInputError
from pulih.fields.numbers import parse_limit_sen

FORM_TEMPLATE = "admin/allocations/templates/new_year_form.html"

router = APIRouter(prefix="/admin/allocations/new-year")


async def list_startable_years(year: int, now: Now) -> list[int]:
    """Return this year and the next, or raise `not_found` if the path's `year` is neither."""
    current_year = get_malaysia_date(now).year
    years = [current_year, current_year + 1]
    if year not in years:
        raise DomainError(ErrorCode.NOT_FOUND, f"year={year} is not one of {years}")
    return years


StartableYears = Annotated[list[int], Depends(list_startable_years)]


@router.get("")
async def select_default_year(page: AdminPage, session: DatabaseSession, now: Now) -> Response:
    """Redirect to next year's form once most staff have an allocation for this year."""
    year = get_malaysia_date(now).year
    totals = await get_year_totals(session, year)
    if totals.allocation_count > await new_year.count_unallocated_staff(session, year):
        year += 1
    return page.redirect_to_url(f"{router.prefix}/{year}")


@router.get("/{year}")
async def show_new_year_form(
    year: int, years: StartableYears, page: AdminPage, session: DatabaseSession
) -> Response:
    categories = await _load_categories_by_field(session, year)
    values = {
        field_name: format_amount_input(category.suggested_limit_sen)
        for field_name, category in categories.items()
        if category.suggested_limit_sen is not None
    }
    form = FormState(values)
    return page.render_form(FORM_TEMPLATE, form, year=year, years=years, categories=categories)


@router.post("/{year}")
async def start_year(
    year: int,
    years: StartableYears,
    page: AdminPage,
    values: FormValues,
    session: DatabaseSession,
    now: Now,
) -> Response:
    categories = await _load_categories_by_field(session, year)
    try:
        limits = _parse_limits(categories, values)
    except InvalidInputError as error:
        form = FormState(values, error.errors_by_field)
        return page.render_form(FORM_TEMPLATE, form, year=year, years=years, categories=categories)
    result = await new_year.start_year(session, year, limits, page.actor_user_id, now)
    await session.commit()
    message_name = "started_without_own" if result.is_actor_skipped else "started"
    return page.redirect_to_url(
        f"/admin/allocations?year={year}",
        f"allocations.new_year.{message_name}",
        allocation_count=result.allocation_count,
        card_count=result.renewed_card_count,
    )


async def _load_categories_by_field(
    session: AsyncSession, year: int
) -> dict[str, UnallocatedCategory]:
    # A hash is a valid HTML id and, unlike an index, is stable when categories change meanwhile.
    return {
        f"limit_{sha256(category.name.encode()).hexdigest()[:12]}": category
        for category in await new_year.list_unallocated_categories(session, year)
    }


def _parse_limits(
    categories_by_field: Mapping[str, UnallocatedCategory], values: Mapping[str, str]
) -> dict[str, int]:
    limit_sen_by_category = {}
    errors_by_field = {}
    for field_name, category in categories_by_field.items():
        try:
            limit_sen_by_category[category.name] = parse_limit_sen(values.get(field_name, ""))
        except FieldError as error:
            errors_by_field[field_name] = error
    if errors_by_field:
        raise InvalidInputError(errors_by_field)
    return limit_sen_by_category
