"""Settings with defaults for a developer's machine."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from dev.broker import build_broker_url
from pulih.settings import Settings, load_settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore")

    database_url: str = "postgresql:///pulih_dev"
    # Validation would refuse this key, which keeps it out of a deployment.
    secret_key: SecretStr = Field(
        default=SecretStr("development-only-signing-key-0123456789"), validate_default=False
    )
    document_directory: Path = SERVER_DIRECTORY / ".data" / "documents"
    public_url: str = "http://localhost:8000"
    organisation_name: str = "Universiti Seri Meranti"
    celery_broker_url: str = Field(
        default_factory=lambda fields: build_broker_url(fields["database_url"])
    )

    @property
    def is_mail_configured(self) -> bool:
        """Always true: without MAIL_SERVER, the dev worker prints each mail."""
        return True


def load_dev_settings() -> Settings:
    return load_settings(DevSettings)
