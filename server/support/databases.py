"""Throwaway databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import flask_migrate
import psycopg
from flask import Flask
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from panto import create_app
from panto.database import db

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost/panto_dev")


def build_database_url(database_name: str) -> str:
    url = SERVER_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection[TupleRow]:
    return psycopg.connect(build_database_url("postgres"), autocommit=True)


@contextmanager
def create_environment(asset_directory: Path) -> Iterator[dict[str, str]]:
    """Yield the server's environment variables for a new, empty database, and then drop it."""
    database_name = f"panto_test_{secrets.token_hex(6)}"
    with connect_to_server() as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
    try:
        yield {
            "DATABASE_URL": build_database_url(database_name),
            "JWT_SECRET_KEY": secrets.token_hex(32),
            "ASSET_DIRECTORY": str(asset_directory),
        }
    finally:
        with connect_to_server() as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name))
            )


@contextmanager
def open_app(environment: dict[str, str]) -> Iterator[Flask]:
    """Yield an application whose database is migrated, and then close its connections."""
    app = create_app(environment)
    try:
        with app.app_context():
            flask_migrate.upgrade()
        yield app
    finally:
        with app.app_context():
            db.engine.dispose()
