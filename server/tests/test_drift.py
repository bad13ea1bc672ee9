import json

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.database import create_alembic_config, migrate_database
from dev.openapi import OPENAPI_PATH, render_openapi
from relay.database import build_engine_url
from relay.index.models import CloudAccount


def find_schema_differences(database_url):
    with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), CloudAccount.metadata)


def test_the_openapi_file_matches_the_endpoints():
    committed_schema = json.loads(OPENAPI_PATH.read_text())

    assert committed_schema == json.loads(render_openapi()), "Run `python -m dev.openapi`"


def test_the_migrations_match_the_models(database_url):
    assert find_schema_differences(database_url) == []


def test_the_migrations_can_be_reverted_and_applied_again(database_url):
    command.downgrade(create_alembic_config(database_url), "base")
    migrate_database(database_url)

    assert find_schema_differences(database_url) == []
