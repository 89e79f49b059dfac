import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import click
import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from scrubset.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_NAME = "scrubset"
DEFAULT_DATABASE_URL = f"postgresql://localhost/{DEFAULT_DATABASE_NAME}"
CREATE_DATABASE = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
DROP_DATABASE = sql.SQL("DROP DATABASE {} WITH (FORCE)")


def create_missing_database() -> str:
    """Creates the database that DATABASE_URL names unless it exists, and returns its URL."""
    name = _read_configured_url().database or DEFAULT_DATABASE_NAME
    with _connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(CREATE_DATABASE.format(sql.Identifier(name)))
    return _build_database_url(name)


@contextmanager
def create_throwaway_database() -> Iterator[str]:
    """Yields the URL of an empty database, and drops the database on exit."""
    name = f"scrubset_throwaway_{uuid4().hex}"
    with _connect_to_server() as connection:
        connection.execute(CREATE_DATABASE.format(sql.Identifier(name)))
    try:
        yield _build_database_url(name)
    finally:
        with _connect_to_server() as connection:
            connection.execute(DROP_DATABASE.format(sql.Identifier(name)))


def _read_configured_url() -> URL:
    try:
        return make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    except (ArgumentError, ValueError) as error:
        message = f"DATABASE_URL is not a URL of the form {DEFAULT_DATABASE_URL}"
        raise click.ClickException(message) from error


def _build_database_url(database_name: str) -> str:
    url = _read_configured_url().set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def _connect_to_server() -> Iterator[psycopg.Connection]:
    """Connects to the maintenance database, and reports any failure in one line."""
    try:
        with psycopg.connect(
            _build_database_url("postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(
            f"Cannot use PostgreSQL at {_read_configured_url()}; "
            f"start it or set DATABASE_URL ({reason})"
        ) from error
