"""Create stations, trains and feed records"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "live_feed",
        sa.Column("id", sa.Boolean(), nullable=False),
        sa.Column("polled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("id", name=op.f("ck_live_feed_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_feed")),
    )
    op.create_table(
        "station",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("departure_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_station")),
    )
    op.create_table(
        "timetable_feed",
        sa.Column("id", sa.Boolean(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("imported_on", sa.Date(), nullable=False),
        sa.Column("last_service_date", sa.Date(), nullable=False),
        sa.CheckConstraint("id", name=op.f("ck_timetable_feed_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timetable_feed")),
    )
    op.create_table(
        "train",
        sa.Column("trip_id", sa.Text(collation="C"), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "international",
                "fast",
                "regional",
                "suburban",
                "bus",
                name="traincategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("run_date", sa.Date(), nullable=False),
        sa.Column("origin_id", sa.Text(), nullable=False),
        sa.Column("destination_id", sa.Text(), nullable=False),
        sa.Column("sched_dep", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sched_arr", sa.DateTime(timezone=True), nullable=False),
        sa.Column("path_station_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("feed_trip_id", sa.Text(), nullable=False),
        sa.Column("schedule_hash", sa.Text(), nullable=False),
        sa.Column("withdrawn", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("cancelled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("live_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("position_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled",
                "running",
                "finished",
                "cancelled",
                name="trainstate",
                native_enum=False,
                length=32,
            ),
            server_default="scheduled",
            nullable=False,
        ),
        sa.Column("delay_min", sa.Integer(), nullable=True),
        sa.Column("next_station_id", sa.Text(), nullable=True),
        sa.Column("next_sched_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_exp_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("progress", sa.Double(), server_default="0", nullable=False),
        sa.Column("report_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["destination_id"], ["station.id"], name=op.f("fk_train_destination_id")
        ),
        sa.ForeignKeyConstraint(
            ["next_station_id"], ["station.id"], name=op.f("fk_train_next_station_id")
        ),
        sa.ForeignKeyConstraint(["origin_id"], ["station.id"], name=op.f("fk_train_origin_id")),
        sa.PrimaryKeyConstraint("trip_id", name=op.f("pk_train")),
    )
    op.create_index(op.f("ix_train_number_run_date"), "train", ["number", "run_date"], unique=False)
    op.create_index(op.f("ix_train_run_date"), "train", ["run_date"], unique=False)
    op.create_table(
        "stop_time",
        sa.Column("trip_id", sa.Text(collation="C"), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("station_id", sa.Text(collation="C"), nullable=False),
        sa.Column("sched_arr", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sched_dep", sa.DateTime(timezone=True), nullable=True),
        sa.Column("path_index", sa.Integer(), nullable=False),
        sa.Column("can_board", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("can_alight", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("track", sa.Text(), nullable=True),
        sa.Column("feed_stop_id", sa.Text(), nullable=False),
        sa.Column("feed_stop_sequence", sa.Integer(), nullable=False),
        sa.Column("exp_arr", sa.DateTime(timezone=True), nullable=True),
        sa.Column("exp_dep", sa.DateTime(timezone=True), nullable=True),
        sa.Column("passed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("cancelled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("trip_id", "seq", name=op.f("pk_stop_time")),
    )
    op.create_index(
        op.f("ix_stop_time_station_id_sched_arr"),
        "stop_time",
        ["station_id", "sched_arr"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stop_time_station_id_sched_dep"),
        "stop_time",
        ["station_id", "sched_dep"],
        unique=False,
    )
    op.create_index(op.f("ix_stop_time_trip_id_station_id"), "stop_time", ["trip_id", "station_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_stop_time_trip_id_station_id"), table_name="stop_time")
    op.drop_index(op.f("ix_stop_time_station_id_sched_dep"), table_name="stop_time")
    op.drop_index(op.f("ix_stop_time_station_id_sched_arr"), table_name="stop_time")
    op.drop_table("stop_time")
    op.drop_index(op.f("ix_train_run_date"), table_name="train")
    op.drop_index(op.f("ix_train_number_run_date"), table_name="train")
    op.drop_table("train")
    op.drop_table("timetable_feed")
    op.drop_table("station")
    op.drop_table("live_feed")
