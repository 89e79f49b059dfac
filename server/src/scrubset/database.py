from datetime import datetime
from http import HTTPStatus
from pathlib import Path

from flask import Flask, Response, request
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from pydantic_core import from_json, to_json
from sqlalchemy import DateTime, MetaData, Text, make_url
from sqlalchemy.orm import DeclarativeBase

from scrubset.config import Settings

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
        "json_serializer": to_json,
        "json_deserializer": from_json,
        "max_overflow": 0,
        "pool_pre_ping": True,
        "pool_size": settings.database_pool_size,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        # Prepared statements and their plans are cached per connection.
        "pool_use_lifo": True,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.after_request(_end_get_transaction)


def end_read_transaction() -> None:
    """Commits, because psycopg discards its prepared statements on the rollback at teardown."""
    if db.session().in_transaction():
        db.session.commit()


def _end_get_transaction(response: Response) -> Response:
    if request.method == "GET" and response.status_code == HTTPStatus.OK:
        end_read_transaction()
    return response
