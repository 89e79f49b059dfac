"""Create template tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("source_card_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("specialty", sa.Text(), nullable=False),
        sa.Column("specialty_key", sa.Text(), nullable=False),
        sa.Column("search_words", postgresql.TSVECTOR(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("downloads", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_templates_author_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_index(op.f("ix_templates_author_id"), "templates", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_templates_downloads_sequence_number"),
        "templates",
        ["downloads", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_templates_search_words"),
        "templates",
        ["search_words"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_templates_specialty_key_downloads_sequence_number"),
        "templates",
        ["specialty_key", "downloads", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "template_contents",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["templates.id"],
            name=op.f("fk_template_contents_template_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("template_id", name=op.f("pk_template_contents")),
    )
    op.create_table(
        "template_downloads",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["templates.id"],
            name=op.f("fk_template_downloads_template_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_template_downloads_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "template_id", "user_id", "card_id", name=op.f("pk_template_downloads")
        ),
    )
    op.create_index(
        op.f("ix_template_downloads_user_id"), "template_downloads", ["user_id"], unique=False
    )
    op.create_table(
        "template_reports",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_template_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["templates.id"],
            name=op.f("fk_template_reports_template_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("template_id", "reporter_id", name=op.f("pk_template_reports")),
    )
    op.create_index(
        op.f("ix_template_reports_reporter_id"), "template_reports", ["reporter_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_template_reports_reporter_id"), table_name="template_reports")
    op.drop_table("template_reports")
    op.drop_index(op.f("ix_template_downloads_user_id"), table_name="template_downloads")
    op.drop_table("template_downloads")
    op.drop_table("template_contents")
    op.drop_index(
        op.f("ix_templates_specialty_key_downloads_sequence_number"), table_name="templates"
    )
    op.drop_index(
        op.f("ix_templates_search_words"),
        table_name="templates",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_templates_downloads_sequence_number"), table_name="templates")
    op.drop_index(op.f("ix_templates_author_id"), table_name="templates")
    op.drop_table("templates")
