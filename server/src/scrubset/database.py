from datetime import datetime
from pathlib import Path

import orjson
from flask import Flask, request
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Text, make_url
from sqlalchemy.orm import DeclarativeBase

from scrubset.config import Settings
from scrubset.connection_checks import register_connection_checks

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, settings: Settings) -> None:
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "client_encoding": "utf8"},
        "hide_parameters": True,
        "json_serializer": orjson.dumps,
        "json_deserializer": orjson.loads,
        "max_overflow": 0,
        "pool_size": settings.database_pool_size,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        # Prepared statements and their plans are cached per connection.
        "pool_use_lifo": True,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.before_request(_enable_autocommit_for_get)
    with app.app_context():
        register_connection_checks(db.engine)


def enable_autocommit() -> None:
    """Omits BEGIN and COMMIT until the session's next commit. Call it before the first query.

    Reads lose no isolation, because under READ COMMITTED each statement has its own snapshot. It
    also avoids the ROLLBACK at teardown, on which psycopg discards its prepared statements.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def _enable_autocommit_for_get() -> None:
    if request.method == "GET" and request.endpoint:
        enable_autocommit()
