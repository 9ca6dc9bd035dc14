"""Create the targets, snapshots, alerts and pushes tables."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "targets",
        sa.Column(
            "device_id",
            sa.Uuid(),
            sa.ForeignKey("devices.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text()),
        sa.Column("push_platform", sa.Text()),
        sa.Column("apns_environment", sa.Text()),
        sa.Column("push_count", sa.Integer(), nullable=False),
        sa.Column("push_date", sa.Date()),
        sa.Column("run_start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_outcome", sa.Text()),
        sa.Column("last_run_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_targets_next_attempt_at_last_attempt_at",
        "targets",
        ["next_attempt_at", "last_attempt_at"],
    )
    op.create_index("ix_targets_push_token", "targets", ["push_token"], postgresql_using="hash")
    op.create_table(
        "snapshots",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "device_id",
            sa.Uuid(),
            sa.ForeignKey("targets.device_id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("query_key", sa.Text(), nullable=False),
        sa.Column("request_json", sa.Text(), nullable=False),
        sa.Column("baseline_due_at", sa.DateTime(timezone=True)),
        sa.Column("checked_at", sa.DateTime(timezone=True)),
        sa.Column("source", sa.Text()),
        sa.Column("source_updated_at", sa.DateTime(timezone=True)),
        sa.Column("dmv_updated_at", sa.DateTime(timezone=True)),
        sa.Column("content_hash", sa.LargeBinary()),
        sa.Column("content_json", sa.Text()),
        sa.Column("detection_state_json", sa.Text()),
        sa.UniqueConstraint("device_id", "kind"),
    )
    op.create_index(
        "ix_snapshots_baseline_due_at",
        "snapshots",
        ["baseline_due_at"],
        postgresql_where=sa.text("baseline_due_at IS NOT NULL"),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "device_id",
            sa.Uuid(),
            sa.ForeignKey("targets.device_id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("change", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("read_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_alerts_device_id_sequence_number", "alerts", ["device_id", "sequence_number"]
    )
    op.create_table(
        "pushes",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column(
            "snapshot_id",
            sa.Uuid(),
            sa.ForeignKey("snapshots.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("collapse_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), index=True),
        sa.Column("sent_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    for table_name in ("pushes", "alerts", "snapshots", "targets"):
        op.drop_table(table_name)
