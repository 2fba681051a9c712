"""Deployment settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    EmailStr,
    Field,
    HttpUrl,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)

from pulih.database import parse_database_url
from pulih.errors import ConfigurationError
from pulih.push_settings import PushSettings

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
_PLACEHOLDER_WORDS = ("changeme", "changethis", "developmentonly", "placeholder", "replaceme")


class Settings(PushSettings):
    database_url: str = Field(repr=False)
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    secret_key: SecretStr
    document_directory: Path
    public_url: str
    organisation_name: str
    celery_broker_url: str = Field(repr=False)

    mail_server: str | None = None
    mail_port: Annotated[int, Field(ge=1, le=65535)] = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: EmailStr | None = None
    mail_username: str | None = None
    mail_password: SecretStr | None = None

    @property
    def is_mail_configured(self) -> bool:
        return self.mail_server is not None

    @property
    def unconfigured_channels(self) -> list[str]:
        channels = {
            "mail": self.is_mail_configured,
            "apns": self.is_apns_configured,
            "fcm": self.is_fcm_configured,
        }
        return [name for name, is_configured in channels.items() if not is_configured]

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        parse_database_url(database_url)
        return database_url

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        url = HttpUrl(public_url)
        if url.path != "/" or url.query or url.fragment:
            raise ValueError("must be an origin without a path, such as https://pulih.example.org")
        return str(url).rstrip("/")

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        letters = "".join(filter(str.isalpha, value.lower()))
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(word in letters for word in _PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @model_validator(mode="after")
    def validate_setting_groups(self) -> Self:
        for group in (
            ("mail_server", "mail_from"),
            ("mail_username", "mail_password"),
        ):
            missing_names = [name for name in group if getattr(self, name) is None]
            if 0 < len(missing_names) < len(group):
                raise ValueError(
                    f"{', '.join(group).upper()} must be set together; "
                    f"missing: {', '.join(missing_names).upper()}"
                )
        return self


def load_settings(settings_class: type[Settings] = Settings) -> Settings:
    """Read the environment, or raise one ConfigurationError that lists every invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = ["Invalid environment variables:"]
        for detail in error.errors():
            prefix = f"{detail['loc'][0]}: ".upper() if detail["loc"] else ""
            reason = "is not set" if detail["type"] == "missing" else detail["msg"]
            lines.append(f"  {prefix}{reason.removeprefix('Value error, ')}")
        raise ConfigurationError("\n".join(lines)) from None
