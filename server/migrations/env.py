"""Alembic environment. The database is DATABASE_URL, unless the caller passes `database_url`."""

import os

from alembic import context
from pydantic import PostgresDsn
from sqlalchemy import NullPool, create_engine

from relay.database import build_engine_url
from relay.index.models import CloudAccount

database_url = context.config.attributes.get("database_url") or PostgresDsn(
    os.environ["DATABASE_URL"]
)

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=CloudAccount.metadata)
    with context.begin_transaction():
        context.run_migrations()
