"""Create the notification and heartbeat tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "heartbeats",
        sa.Column("process_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("recorded_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("process_name", name=op.f("pk_heartbeats")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notification_type", sa.String(32), nullable=False),
        sa.Column("audience", sa.String(32), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("reference_no", sqlmodel.AutoString(), nullable=False),
        sa.Column("to_status", sa.String(32), nullable=False),
        sa.Column("provider_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("claimed_sen", sa.Integer(), nullable=False),
        sa.Column("approved_sen", sa.Integer(), nullable=True),
        sa.Column("comment", sqlmodel.AutoString(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.Column("at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "audience IN ('member', 'reviewer')", name=op.f("ck_notifications_audience")
        ),
        sa.CheckConstraint(
            "notification_type IN ('status_change', 'payment')",
            name=op.f("ck_notifications_notification_type"),
        ),
        sa.CheckConstraint(
            "to_status IN ('draft', 'submitted', 'returned', 'verified', "
            "'approved', 'rejected', 'cancelled')",
            name=op.f("ck_notifications_to_status"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_push_pending",
        "notifications",
        ["at"],
        unique=False,
        postgresql_where=sa.text("is_push_pending"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "audience", "to_status"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        "ix_notifications_user_id_at_id", "notifications", ["user_id", "at", "id"], unique=False
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sqlmodel.AutoString(), nullable=False),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.CheckConstraint("platform IN ('ios', 'android')", name=op.f("ck_push_tokens_platform")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sign_in_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("is_low_priority", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_push_deliveries_notification_id"),
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["push_tokens.session_id"],
            name=op.f("fk_push_deliveries_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        "ix_push_deliveries_due",
        "push_deliveries",
        ["is_low_priority", "next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_push_deliveries_session_id"), "push_deliveries", ["session_id"], unique=False
    )
    _create_access_change_triggers()


def _create_access_change_triggers() -> None:
    """Tell every API process to authenticate a user's open sockets again."""
    op.execute("""
        CREATE FUNCTION notify_session_deleted() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('access_changes', OLD.user_id::text);
            RETURN NULL;
        END $$;

        CREATE TRIGGER notify_session_deleted AFTER DELETE ON sign_in_sessions
        FOR EACH ROW EXECUTE FUNCTION notify_session_deleted();

        CREATE FUNCTION notify_user_access_changed() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('access_changes', OLD.id::text);
            RETURN NULL;
        END $$;

        CREATE TRIGGER notify_user_access_changed AFTER UPDATE ON users
        FOR EACH ROW WHEN (OLD.roles <> NEW.roles OR OLD.is_active <> NEW.is_active)
        EXECUTE FUNCTION notify_user_access_changed();
    """)
