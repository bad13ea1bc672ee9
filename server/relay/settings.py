"""Configuration from environment variables."""

import re
from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, BeforeValidator, Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

PLACEHOLDER_PATTERN = re.compile(
    r"change.?(me|this)|replace|placeholder|example|insecure|secret|your[-_ ]|[<>]", re.IGNORECASE
)
MIN_DISTINCT_SECRET_CHARACTERS = 8


def reject_placeholder(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if PLACEHOLDER_PATTERN.search(value) or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError("expected a generated secret, received a placeholder")
    return secret


def validate_rate_limit(rate_limit: str) -> str:
    limits.parse(rate_limit)
    return rate_limit


def split_comma_separated(value: str) -> list[str]:
    return value.replace(",", " ").split()


ProductionSecret = Annotated[SecretStr, Field(min_length=32), AfterValidator(reject_placeholder)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    redis_key_prefix: str = "dayhue"
    secret_key: SecretStr
    rate_limit: Annotated[str, AfterValidator(validate_rate_limit)] = "600/minute"
    port: int = 8000


class ProductionSettings(Settings):
    bind_address: str = "127.0.0.1"
    secret_key: ProductionSecret
    cloudkit_container: Annotated[str, Field(pattern=r"^iCloud\.[A-Za-z0-9.-]+$")]
    cloudkit_environment: Literal["development", "production"] = "production"
    cloudkit_api_token: ProductionSecret
    google_client_ids: Annotated[
        list[str], NoDecode, Field(min_length=1), BeforeValidator(split_comma_separated)
    ]
