from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Path, Query, Request
from fastapi.responses import HTMLResponse

from pulih.cards.service import CARD_THROTTLE, check_card
from pulih.dependencies import AppSettings, DatabaseSession, Now
from pulih.errors import DomainError
from pulih.web.responses import get_request_locale, render_page

router = APIRouter(include_in_schema=False)


# The path converter accepts a staff number that contains a slash.
@router.get("/cards/{memberNo:path}")
async def show_card_check(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
    member_no: Annotated[str, Path(alias="memberNo")],
    verification_code: Annotated[str, Query(alias="verificationCode")] = "",
) -> HTMLResponse:
    locale = get_request_locale(request)
    client_address = request.client.host if request.client else ""
    try:
        card = await check_card(session, member_no, verification_code, client_address, now)
    except DomainError as error:
        return render_page(
            "cards/templates/rate_limited.html",
            locale,
            status_code=error.code.http_status,
            retry_delay_minutes=CARD_THROTTLE.window.seconds // 60,
        )
    await session.commit()
    if card is None:
        return render_page(
            "cards/templates/not_recognised.html",
            locale,
            status_code=HTTPStatus.NOT_FOUND,
            organisation_name=settings.organisation_name,
        )
    return render_page(
        "cards/templates/card.html",
        locale,
        card=card,
        organisation_name=settings.organisation_name,
        checked_at=now,
        code_query=urlencode({"verificationCode": verification_code}),
    )
