"""Create rides, reports, flags and audit records"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "ride",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Text(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirm_lat", sa.Double(), nullable=False),
        sa.Column("confirm_lon", sa.Double(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("active", "ended", "expired", name="ridestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["trip_id"], ["train.trip_id"], name=op.f("fk_ride_trip_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_ride_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride")),
    )
    op.create_index(op.f("ix_ride_trip_id"), "ride", ["trip_id"], unique=False)
    op.create_index(op.f("ix_ride_user_id"), "ride", ["user_id"], unique=False)
    op.create_index(
        "uq_ride_active",
        "ride",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Text(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "crowded",
                "seats_free",
                "delay_cause",
                "stopped",
                "climate",
                "cleanliness",
                "other",
                name="reporttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("reviewed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["ride.id"], name=op.f("fk_report_ride_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["trip_id"], ["train.trip_id"], name=op.f("fk_report_trip_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_report_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
    )
    op.create_index(op.f("ix_report_hidden"), "report", ["hidden"], unique=False)
    op.create_index(op.f("ix_report_ride_id"), "report", ["ride_id"], unique=False)
    op.create_index(op.f("ix_report_trip_id"), "report", ["trip_id"], unique=False)
    op.create_index(
        op.f("ix_report_user_id_created_at"), "report", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "audit_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "hide",
                "restore",
                "suspend_author",
                name="moderationaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["user_account.id"],
            name=op.f("fk_audit_record_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["report.id"], name=op.f("fk_audit_record_report_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_record")),
    )
    op.create_index(
        op.f("ix_audit_record_moderator_id"), "audit_record", ["moderator_id"], unique=False
    )
    op.create_table(
        "flag",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dismissed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"], ["report.id"], name=op.f("fk_flag_report_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_flag_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("report_id", "user_id", name=op.f("pk_flag")),
    )
    op.create_index(op.f("ix_flag_user_id"), "flag", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_flag_user_id"), table_name="flag")
    op.drop_table("flag")
    op.drop_index(op.f("ix_audit_record_moderator_id"), table_name="audit_record")
    op.drop_table("audit_record")
    op.drop_index(op.f("ix_report_user_id_created_at"), table_name="report")
    op.drop_index(op.f("ix_report_trip_id"), table_name="report")
    op.drop_index(op.f("ix_report_ride_id"), table_name="report")
    op.drop_index(op.f("ix_report_hidden"), table_name="report")
    op.drop_table("report")
    op.drop_index("uq_ride_active", table_name="ride", postgresql_where=sa.text("state = 'active'"))
    op.drop_index(op.f("ix_ride_user_id"), table_name="ride")
    op.drop_index(op.f("ix_ride_trip_id"), table_name="ride")
    op.drop_table("ride")
