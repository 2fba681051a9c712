"""The text of a push. It passes through Apple or Google, so it holds no medical detail."""

from datetime import timedelta

from pulih.enums import Locale
from pulih.notifications.models import Notification, NotificationType
from pulih.notifications.push.sender import PushMessage
from pulih.web.translation import translate_message

PUSH_LIFETIME = timedelta(days=7)


def build_push_message(notification: Notification, locale: Locale) -> PushMessage:
    is_payment = notification.notification_type == NotificationType.PAYMENT
    key = "push.payment" if is_payment else f"push.{notification.audience}.{notification.to_status}"
    return PushMessage(
        notification_id=notification.id,
        title=translate_message(locale, f"{key}.title"),
        body=translate_message(locale, f"{key}.body", reference_no=notification.reference_no),
        data={"claimId": str(notification.claim_id), "audience": notification.audience.value},
        expires_at=notification.at + PUSH_LIFETIME,
    )
