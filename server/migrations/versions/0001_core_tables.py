"""Create the core tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "job_runs",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("last_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name"),
    )
    op.create_table(
        "position_purges",
        sa.Column("device_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("device_id"),
    )
    op.create_table(
        "positions",
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("speed_kmh", sa.Float(), nullable=True),
        sa.Column("heading", sa.Float(), nullable=True),
        sa.Column("device_id", sa.Integer(), nullable=False),
        sa.Column("acc_on", sa.Boolean(), nullable=True),
        sa.PrimaryKeyConstraint(
            "device_id", "ts", postgresql_include=["lat", "lng", "speed_kmh", "acc_on"]
        ),
    )
    # Only vacuumed rows are read from the index alone. By default, autovacuum waits until a fifth
    # of the table is new, which in a large table is more than the week that riders replay.
    op.execute("""
        ALTER TABLE positions SET (
            autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 1000000
        )
    """)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_table(
        "trackers",
        sa.Column("imei", sa.String(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=False),
        sa.Column("nominal_voltage", sa.Integer(), nullable=False),
        sa.Column("has_been_bound", sa.Boolean(), nullable=False),
        sa.Column("service_resumed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("imei"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("email_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("phone_number", sa.String(), nullable=True),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("avatar_name", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
        sa.UniqueConstraint("phone_number"),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("imei", sa.String(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("history_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("nickname", sa.String(), nullable=False),
        sa.Column("avatar_name", sa.String(), nullable=True),
        sa.Column("muted_alarm_types", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("sensitivity", sa.String(32), nullable=False),
        sa.Column("acc_disarm", sa.Boolean(), nullable=False),
        sa.Column("last_fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("speed_kmh", sa.Float(), nullable=True),
        sa.Column("heading", sa.Float(), nullable=True),
        sa.Column("acc_on", sa.Boolean(), nullable=True),
        sa.Column("voltage", sa.Float(), nullable=True),
        sa.Column("status_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status_lat", sa.Float(), nullable=True),
        sa.Column("status_lng", sa.Float(), nullable=True),
        sa.Column("is_outage_reported", sa.Boolean(), nullable=False),
        sa.Column("outage_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_expires_at", sa.Date(), nullable=True),
        sa.Column("reminded_threshold_days", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["imei"], ["trackers.imei"]),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("imei"),
        postgresql_with={"fillfactor": 50},
    )
    op.create_index("ix_devices_owner_id", "devices", ["owner_id"])
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_user_sessions_user_id", "user_sessions", ["user_id"])
    op.create_table(
        "alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Integer(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("report_key", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("is_last_known_position", sa.Boolean(), nullable=False),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_alarms_device_id_report_key", "alarms", ["device_id", "report_key"])
    op.create_index("ix_alarms_device_id_type_ts", "alarms", ["device_id", "type", "ts"])
    op.create_index("ix_alarms_owner_id_ts", "alarms", ["owner_id", "ts", "id"])
    op.create_index("ix_alarms_received_at", "alarms", ["received_at"])
    op.create_index(
        "ix_alarms_unread", "alarms", ["device_id"], postgresql_where=sa.text("NOT is_read")
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("imei", sa.String(), nullable=False),
        sa.Column("device_id", sa.Integer(), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("value", sa.String(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_commands_device_id", "commands", ["device_id"])
    op.create_index(
        "ix_commands_sent", "commands", ["imei"], postgresql_where=sa.text("state = 'sent'")
    )
    op.create_table(
        "push_registrations",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_token", sa.String(), nullable=False),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["session_id"], ["user_sessions.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("session_id"),
    )
    op.create_index("ix_push_registrations_device_token", "push_registrations", ["device_token"])
    op.create_index("ix_push_registrations_user_id", "push_registrations", ["user_id"])
    op.create_table(
        "push_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Integer(), nullable=True),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["session_id"], ["push_registrations.session_id"], ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_push_messages_created_at", "push_messages", ["created_at"])
    op.create_index("ix_push_messages_device_id", "push_messages", ["device_id"])
    op.create_index("ix_push_messages_queue", "push_messages", ["session_id", "sequence_number"])


def downgrade() -> None:
    op.drop_table("push_messages")
    op.drop_table("push_registrations")
    op.drop_table("commands")
    op.drop_table("alarms")
    op.drop_table("user_sessions")
    op.drop_table("devices")
    op.drop_table("users")
    op.drop_table("trackers")
    op.drop_table("rate_limit_counters")
    op.drop_table("positions")
    op.drop_table("position_purges")
    op.drop_table("job_runs")
