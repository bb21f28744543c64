"""Settings, read from environment variables of the same names in upper case."""

import sys
from typing import Any, Literal

from flask import current_app
from pydantic import Field, ImportString, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

# On this exit status of a worker, gunicorn stops. On any other it starts the worker again.
BOOT_ERROR_EXIT_STATUS = 3


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_key_prefix: str = "cedo"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    trusted_proxy_count: int = Field(default=0, ge=0)
    sign_in_requests_per_ip_per_hour: int = Field(default=300, ge=1)
    requests_per_user_per_minute: int = Field(default=1000, ge=1)

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str

    push_sender: ImportString[Any] | None = None
    payment_gateway: ImportString[Any] | None = None


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors()]
        print(f"Missing or invalid settings: {', '.join(problems)}", file=sys.stderr)
        raise SystemExit(BOOT_ERROR_EXIT_STATUS) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
