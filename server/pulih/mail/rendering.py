"""Lays one mail's content out as HTML and as plain text."""

from dataclasses import dataclass

from pulih.enums import Locale
from pulih.mail.sender import MailMessage
from pulih.web.templating import render_template


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str
    hint: str


@dataclass(frozen=True)
class MailContent:
    subject: str
    greeting: str
    body: str
    link: MailLink | None
    closing: str
    footer: str


def render_mail(recipient: str, locale: Locale, content: MailContent) -> MailMessage:
    return MailMessage(
        recipient=recipient,
        subject=content.subject,
        text_body=render_template("mail/templates/message.txt", locale, content=content),
        html_body=render_template("mail/templates/message.html", locale, content=content),
    )
