import httpx

BASE_URL = "http://127.0.0.1"


def create_asgi_client(app, **transport_options):
    """Return a client that calls `app` in process, without a socket."""
    transport = httpx.ASGITransport(app, **transport_options)
    return httpx.AsyncClient(transport=transport, base_url=BASE_URL)
