"""The production application, with what only a developer needs."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.openapi.docs import get_swagger_ui_html
from fastapi.responses import HTMLResponse

from pulih.app import create_production_app
from pulih.settings import Settings


def create_dev_app(settings: Settings) -> FastAPI:
    """Add Swagger UI at /docs, and allow requests from the browser preview's origin."""
    app = create_production_app(settings)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    @app.get("/docs", include_in_schema=False)
    async def show_api_reference() -> HTMLResponse:
        return get_swagger_ui_html(openapi_url="/openapi.json", title=app.title)

    return app
