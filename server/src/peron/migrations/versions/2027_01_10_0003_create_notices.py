"""Create notices."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "notice",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("links", JSONB(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("lines", JSONB(), nullable=False),
        sa.Column("periods", JSONB(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("text_changed_on", sa.Date(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.create_table(
        "notice_feed",
        sa.Column("id", sa.Boolean(), primary_key=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id", name=op.f("ck_notice_feed_single_row")),
    )


def downgrade() -> None:
    op.drop_table("notice_feed")
    op.drop_table("notice")
