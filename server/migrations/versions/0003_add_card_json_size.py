"""Add the size by which pull limits a page of cards"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    size = sa.Computed("octet_length(items::text) + octet_length(steps::text)", persisted=True)
    op.add_column("cards", sa.Column("json_size_bytes", sa.Integer(), size, nullable=False))


def downgrade() -> None:
    op.drop_column("cards", "json_size_bytes")
