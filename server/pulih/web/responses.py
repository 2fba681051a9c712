"""Page and download responses with security headers."""

from starlette.requests import Request
from starlette.responses import HTMLResponse, Response

from pulih.enums import Locale
from pulih.web.templating import render_template

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; img-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cache-Control": "no-store",
    "Cross-Origin-Opener-Policy": "same-origin",
    # Page URLs carry password link tokens, card verification codes and search terms.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def render_page(
    template_path: str, locale: Locale, /, status_code: int = 200, **context: object
) -> HTMLResponse:
    content = render_template(template_path, locale, **context)
    return HTMLResponse(content, status_code=status_code, headers=SECURITY_HEADERS)


def build_download_response(content: bytes, file_name: str, media_type: str) -> Response:
    """`file_name` is not escaped, so it must not contain user input."""
    headers = {**SECURITY_HEADERS, "Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, headers=headers, media_type=media_type)


def get_request_locale(request: Request, default: Locale | None = None) -> Locale:
    """Return the `lang` query parameter, else `default`, else the browser's first language."""
    requested_language = request.query_params.get("lang", "")
    if requested_language in list(Locale):
        return Locale(requested_language)
    if default is not None:
        return default
    language_tag = request.headers.get("accept-language", "").split(",")[0].split(";")[0]
    return Locale.MS if language_tag.strip().lower().split("-")[0] == Locale.MS else Locale.EN
