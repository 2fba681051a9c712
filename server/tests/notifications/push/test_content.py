from uuid import uuid4

import pytest

from pulih.enums import Locale
from pulih.notifications.models import Notification, NotificationAudience
from pulih.notifications.push.content import build_push_message

MEMBER_STATUSES = ("submitted", "verified", "returned", "approved", "rejected", "cancelled")


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize(
    ("notification_type", "audience", "to_status"),
    [
        *(("status_change", "member", status) for status in MEMBER_STATUSES),
        ("status_change", "reviewer", "submitted"),
        ("status_change", "reviewer", "verified"),
        ("payment", "member", "approved"),
    ],
)
def test_push_has_the_reference_and_no_claim_detail(
    now, locale, notification_type, audience, to_status
):
    notification = Notification(
        notification_type=notification_type,
        audience=NotificationAudience(audience),
        claim_id=uuid4(),
        reference_no="MC-2026-000001",
        to_status=to_status,
        provider_name="Klinik",
        claimed_sen=77_700,
        approved_sen=77_700,
        comment="Demam",
        at=now,
    )

    message = build_push_message(notification, locale)

    text = f"{message.title} {message.body}"
    values = ("MC-2026-000001", "Klinik", "777", "Demam")
    assert [value for value in values if value in text] == ["MC-2026-000001"]
