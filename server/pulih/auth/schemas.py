from typing import Annotated, Literal

from pydantic import BaseModel, Field

from pulih import limits
from pulih.schemas import ApiModel, Text

MAX_TOKEN_LENGTH = 2048

Username = Annotated[Text, Field(min_length=1, max_length=limits.MAX_EMAIL_LENGTH)]
Password = Annotated[str, Field(min_length=1, max_length=limits.MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, Field(min_length=limits.MIN_PASSWORD_LENGTH, max_length=limits.MAX_PASSWORD_LENGTH)
]


class SignInRequest(ApiModel):
    username: Username = Field(description="An email address or a staff number.")
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, Field(max_length=MAX_TOKEN_LENGTH)]


class PasswordResetRequest(ApiModel):
    username: Username


class TokenResponse(BaseModel):
    """Has the snake_case fields of OAuth 2."""

    access_token: str
    refresh_token: str
    token_type: Literal["bearer"]
    expires_in: int
