"""Renders pages inside the back office's frame."""

from dataclasses import dataclass
from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.responses import RedirectResponse

from pulih.admin import cookies, urls
from pulih.admin.csrf import render_csrf_input
from pulih.admin.dependencies import Administrator, CurrentAdministrator
from pulih.admin.drafts import RestoredForm, create_draft_token
from pulih.admin.forms import FormState
from pulih.dependencies import AppSettings
from pulih.settings import Settings
from pulih.web.responses import render_page
from pulih.web.translation import translate_message


@dataclass(frozen=True)
class PageRenderer:
    request: Request
    administrator: Administrator
    settings: Settings
    restored_form: FormState | None

    @property
    def actor_user_id(self) -> UUID:
        return self.administrator.user_id

    def render_template(
        self, template_path: str, /, status_code: int = 200, **context: object
    ) -> Response:
        session_cookie = self.request.cookies[cookies.SESSION_COOKIE]
        flash_message = cookies.read_flash_message(self.request, self.settings)
        response = render_page(
            template_path,
            self.administrator.locale,
            status_code,
            administrator=self.administrator,
            csrf_input=render_csrf_input(session_cookie, self.settings),
            flash_message=flash_message,
            is_form_restored=self.restored_form is not None,
            section_path=urls.get_section_path(self.request),
            return_url=urls.get_return_url(self.request),
            build_url=partial(urls.build_url, self.request),
            **context,
        )
        if flash_message:
            cookies.delete_cookie(response, cookies.FLASH_COOKIE, self.settings)
        return response

    def render_form(self, template_path: str, form: FormState, /, **context: object) -> Response:
        status_code = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
        draft_token = create_draft_token(self.actor_user_id, self.request.url.path, self.settings)
        return self.render_template(
            template_path,
            status_code,
            form=self.restored_form or form,
            draft_token=draft_token,
            **context,
        )

    def redirect_to_url(
        self, url: str, message_key: str | None = None, /, **parameters: object
    ) -> Response:
        """Redirect to `url`, whose page shows the message as a success notice."""
        response = RedirectResponse(url, HTTPStatus.SEE_OTHER)
        if message_key:
            message = translate_message(self.administrator.locale, message_key, **parameters)
            cookies.write_flash_message(response, message, self.settings)
        return response


async def get_page_renderer(
    request: Request,
    administrator: CurrentAdministrator,
    settings: AppSettings,
    restored_form: RestoredForm,
) -> PageRenderer:
    return PageRenderer(request, administrator, settings, restored_form)


AdminPage = Annotated[PageRenderer, Depends(get_page_renderer)]
