"""Create users, sessions and favourites"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "email_code",
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_digest", name=op.f("pk_email_code")),
    )
    op.create_table(
        "oauth_grant",
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("email", "google", "apple", name="authprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("provider_subject", sa.Text(), nullable=False),
        sa.Column("provider_refresh_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_digest", name=op.f("pk_oauth_grant")),
    )
    op.create_table(
        "oauth_request",
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("email", "google", "apple", name="authprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("provider_code_verifier", sa.Text(), nullable=True),
        sa.Column("app_state", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_oauth_request")),
    )
    op.create_table(
        "throttle_counter",
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_throttle_counter")),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "auth_provider",
            sa.Enum("email", "google", "apple", name="authprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("provider_subject", sa.Text(), nullable=True),
        sa.Column("provider_refresh_token", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("user", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("suspended_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "language",
            sa.Enum("hr", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("delay_alerts_on", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "cancellation_alerts_on", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column("notice_alerts_on", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint(
            "auth_provider",
            "provider_subject",
            name=op.f("uq_user_account_auth_provider_provider_subject"),
        ),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_auth_session_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "favourite_route",
        sa.Column("from_station_id", sa.Text(), nullable=False),
        sa.Column("to_station_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("alerts_on", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_station_id"], ["station.id"], name=op.f("fk_favourite_route_from_station_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_station_id"], ["station.id"], name=op.f("fk_favourite_route_to_station_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_favourite_route_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favourite_route")),
        sa.UniqueConstraint(
            "user_id",
            "from_station_id",
            "to_station_id",
            name=op.f("uq_favourite_route_user_id_from_station_id_to_station_id"),
        ),
    )
    op.create_table(
        "favourite_train",
        sa.Column("train_number", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("alerts_on", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_favourite_train_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favourite_train")),
        sa.UniqueConstraint(
            "user_id", "train_number", name=op.f("uq_favourite_train_user_id_train_number")
        ),
    )
    op.create_index(
        op.f("ix_favourite_train_train_number"), "favourite_train", ["train_number"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_favourite_train_train_number"), table_name="favourite_train")
    op.drop_table("favourite_train")
    op.drop_table("favourite_route")
    op.drop_index(op.f("ix_auth_session_user_id"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_table("user_account")
    op.drop_table("throttle_counter")
    op.drop_table("oauth_request")
    op.drop_table("oauth_grant")
    op.drop_table("email_code")
