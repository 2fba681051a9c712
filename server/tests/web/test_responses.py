import pytest
from starlette.requests import Request

from pulih.enums import Locale
from pulih.web.responses import get_request_locale


@pytest.mark.parametrize(
    ("query_string", "accept_language", "default", "expected_locale"),
    [
        (b"", b"", None, Locale.EN),
        (b"", b"ms-MY,en;q=0.8", None, Locale.MS),
        (b"", b"zh-CN,ms;q=0.8", None, Locale.EN),
        (b"", b"en", Locale.MS, Locale.MS),
        (b"lang=en", b"ms", Locale.MS, Locale.EN),
        (b"lang=unknown", b"ms", None, Locale.MS),
    ],
)
def test_request_locale_precedence(query_string, accept_language, default, expected_locale):
    headers = [(b"accept-language", accept_language)]
    request = Request({"type": "http", "query_string": query_string, "headers": headers})

    assert get_request_locale(request, default) == expected_locale
