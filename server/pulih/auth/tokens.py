"""Signed tokens (JWT) that refer to a sign-in session."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from jose import JOSEError, jwt
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, SecretStr, field_serializer

from pulih.errors import DomainError, ErrorCode

ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    ACCESS = "pulih:access"
    REFRESH = "pulih:refresh"
    BACK_OFFICE = "pulih:back-office"


class TokenPayload(BaseModel):
    model_config = ConfigDict(validate_by_name=True, serialize_by_alias=True)

    audience: TokenAudience = Field(alias="aud")
    auth_subject: str = Field(alias="sub")
    session_id: UUID = Field(alias="sid")
    refresh_generation: int = Field(default=0, alias="gen")
    expires_at: AwareDatetime = Field(alias="exp")

    @field_serializer("expires_at")
    def serialize_expiry(self, expires_at: datetime) -> int:
        return int(expires_at.timestamp())


def encode_token(payload: TokenPayload, secret_key: SecretStr) -> str:
    return jwt.encode(payload.model_dump(mode="json"), secret_key.get_secret_value(), ALGORITHM)


def decode_token(
    token: str, audience: TokenAudience, secret_key: SecretStr, now: datetime
) -> TokenPayload:
    """Verify the signature, audience and expiry, or raise `invalid_token`."""
    try:
        # python-jose reads the system clock and accepts absent fields, so TokenPayload requires
        # each field and the expiry is compared with `now` below.
        fields = jwt.decode(
            token,
            secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"verify_exp": False},
        )
        payload = TokenPayload.model_validate(fields)
    except (JOSEError, ValueError, RecursionError) as error:
        message = f"token is not valid for audience={audience}"
        raise DomainError(ErrorCode.INVALID_TOKEN, message) from error
    if payload.expires_at <= now:
        message = f"token expired at {payload.expires_at.isoformat()}"
        raise DomainError(ErrorCode.INVALID_TOKEN, message)
    return payload
