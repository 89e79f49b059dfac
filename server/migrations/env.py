"""Alembic environment. Flask-Migrate runs it inside the app context."""

from alembic import context
from alembic.util import CommandError
from sqlalchemy import text

from scrubset.database import Base, db

with db.engine.connect() as connection:
    encoding = connection.scalar(text("SHOW server_encoding"))
    # SQL_ASCII stores UTF-8 unconverted. Other encodings refuse most characters.
    if encoding not in ("UTF8", "SQL_ASCII"):
        raise CommandError(f"The encoding of DATABASE_URL's database is {encoding}; expected UTF8")
    # Alembic commits only a transaction that it has begun itself.
    connection.rollback()

    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
