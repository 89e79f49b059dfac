import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost/postgres")


def build_database_url(database_name):
    url = SERVER_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def execute_admin_statement(template, database_name):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database(options="ENCODING 'UTF8'"):
    """Yields the URL of an empty database on the server that DATABASE_URL names."""
    name = f"scrubset_test_{uuid4().hex}"
    execute_admin_statement(f"CREATE DATABASE {{}} {options} TEMPLATE template0", name)
    try:
        execute_admin_statement("ALTER DATABASE {} SET synchronous_commit = off", name)
        yield build_database_url(name)
    finally:
        execute_admin_statement("DROP DATABASE {} WITH (FORCE)", name)
