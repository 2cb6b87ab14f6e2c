"""Create direct routes."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "direct_route",
        sa.Column("from_id", sa.Text(collation="C"), nullable=False),
        sa.Column("to_id", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("from_id", "to_id", name=op.f("pk_direct_route")),
    )


def downgrade() -> None:
    op.drop_table("direct_route")
