import typer

from dev.settings import load_dev_settings
from pulih.auth.account_mail import LINK_LIFETIME_BY_KIND, render_account_mail
from pulih.auth.password_links import SET_PASSWORD_PATH
from pulih.enums import Locale
from pulih.mail.models import MailKind
from pulih.members.models import User


def print_mail_preview(kind: MailKind, locale: Locale) -> None:
    """Print the HTML of one kind of mail for a sample user."""
    settings = load_dev_settings()
    user = User(name="Nur Aisyah binti Rahman", email="aisyah@example.org", locale=locale)
    sample_url = f"{settings.public_url}{SET_PASSWORD_PATH}?token=sample"
    link_url = sample_url if kind in LINK_LIFETIME_BY_KIND else None
    typer.echo(render_account_mail(kind, user, user.email, link_url, settings).html_body)
