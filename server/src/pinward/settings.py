"""Settings from environment variables. docs/operations.md describes each."""

import math
import os
from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, PositiveInt, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from redis import ConnectionPool
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

ENVIRONMENT_PREFIX = "PINWARD_"
MAX_DEFAULT_ROUTING_THREADS = 8


def count_routing_threads(process_count: int) -> int:
    """Return one process's share of the cores. More threads only compete for its GIL."""
    return min(math.ceil((os.cpu_count() or 1) / process_count), MAX_DEFAULT_ROUTING_THREADS)


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX,
        env_ignore_empty=True,
        validate_by_name=True,
        hide_input_in_errors=True,
    )

    database_url: str = Field(validation_alias="DATABASE_URL", pattern=r"^postgres")

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        try:
            make_url(url)
        except ArgumentError as error:
            raise ValueError("must be postgresql://user:password@host:port/name") from error
        return url


class Settings(DatabaseSettings):
    redis_url: str = Field(validation_alias="REDIS_URL", pattern=r"^rediss?://")
    data_directory: Path

    trusted_proxies: str = Field("127.0.0.1,::1", description="Comma-separated IPs or networks.")
    lookups_per_minute: PositiveInt = 600
    routing_threads: PositiveInt = count_routing_threads(process_count=1)
    routing_queue_size: PositiveInt = 64
    database_threads: PositiveInt = 3
    database_queue_size: PositiveInt = 256

    smtp_host: str = ""
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    feedback_sender: EmailStr | None = None
    feedback_recipient: EmailStr | None = None

    @field_validator("redis_url")
    @classmethod
    def check_redis_url(cls, url: str) -> str:
        try:
            ConnectionPool.from_url(url)
        except ValueError as error:
            raise ValueError("must be redis://user:password@host:port/index") from error
        return url

    @field_validator("smtp_password")
    @classmethod
    def check_smtp_password(cls, password: SecretStr) -> SecretStr:
        if not password.get_secret_value().isascii():
            raise ValueError("must be ASCII, which is all that smtplib sends")
        return password

    @field_validator("feedback_sender", "feedback_recipient")
    @classmethod
    def require_address_with_smtp(cls, address: str | None, info: ValidationInfo) -> str | None:
        if address is None and info.data.get("smtp_host"):
            raise ValueError("required when PINWARD_SMTP_HOST is set")
        return address
