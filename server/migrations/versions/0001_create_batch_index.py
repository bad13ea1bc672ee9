"""Create the batch index."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cloud_account",
        sa.Column("key", sa.String(), primary_key=True),
        sa.Column("epoch", sa.String(), nullable=False),
        sa.Column("last_committed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("small_batch_count", sa.Integer(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("compacted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("compaction_requested_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "batch",
        sa.Column("account_key", sa.String(), primary_key=True),
        sa.Column("committed_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("object_id", sa.String(), nullable=False),
        sa.Column("byte_size", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["account_key"], ["cloud_account.key"], ondelete="CASCADE"),
        sa.UniqueConstraint("account_key", "object_id"),
    )


def downgrade() -> None:
    op.drop_table("batch")
    op.drop_table("cloud_account")
