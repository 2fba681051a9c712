"""The Jinja environment of every page and email."""

from functools import cache, partial

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from pulih.enums import Locale
from pulih.money import format_amount
from pulih.web.assets import get_static_url, load_icon
from pulih.web.formatting import format_date, format_datetime, format_month, format_number
from pulih.web.translation import PACKAGE_DIRECTORY, translate_message


def render_template(template_path: str, locale: Locale, /, **context: object) -> str:
    """Render `template_path`, which is relative to the `pulih` package."""
    return _get_environment(locale).get_template(template_path).render(context)


@cache
def _get_environment(locale: Locale) -> Environment:
    # One environment per locale lets imported macros translate without the page's context.
    environment = Environment(
        loader=FileSystemLoader(PACKAGE_DIRECTORY),
        autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
        auto_reload=False,
    )
    environment.globals.update(
        locale=locale,
        other_locale=Locale.MS if locale == Locale.EN else Locale.EN,
        t=partial(translate_message, locale),
        get_static_url=get_static_url,
        load_icon=load_icon,
    )
    environment.filters.update(
        amount=format_amount,
        number=format_number,
        month=partial(format_month, locale=locale),
        date=partial(format_date, locale=locale),
        datetime=partial(format_datetime, locale=locale),
    )
    return environment
