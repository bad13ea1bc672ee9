"""Settings of the dev entries, with localhost defaults."""

from pathlib import Path

from pydantic import PostgresDsn, RedisDsn, SecretStr

from relay.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevSettings(Settings):
    database_url: PostgresDsn = PostgresDsn("postgresql://localhost:5432/dayhue_dev")
    redis_url: RedisDsn = RedisDsn("redis://localhost:6379/0")
    secret_key: SecretStr = SecretStr("insecure-key-for-local-development-only")
    dev_cloud_directory: Path = SERVER_DIRECTORY / ".dev-cloud"
