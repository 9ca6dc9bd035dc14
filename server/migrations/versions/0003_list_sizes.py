"""Create the table of TLC list sizes."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "list_sizes",
        sa.Column("dataset_url", sa.Text(), primary_key=True),
        sa.Column("list_date", sa.Date(), primary_key=True),
        sa.Column("row_count", sa.Integer(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("list_sizes")
