"""Compress the items and steps of newly written cards with LZ4, which is faster than pglz"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

# LZ4 is a build option of PostgreSQL 14 and later.
HAS_LZ4_QUERY = sa.text(
    "SELECT 'lz4' = ANY(enumvals) FROM pg_settings WHERE name = 'default_toast_compression'"
)


def upgrade() -> None:
    _set_compression("lz4")


def downgrade() -> None:
    _set_compression("default")


def _set_compression(method: str) -> None:
    if op.get_bind().scalar(HAS_LZ4_QUERY):
        for column_name in ("items", "steps"):
            op.execute(f"ALTER TABLE cards ALTER COLUMN {column_name} SET COMPRESSION {method}")
