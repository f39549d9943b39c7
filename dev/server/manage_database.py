"""Creates, fills and drops the development and end-to-end databases at DATABASE_URL.

It runs in the server's virtual environment, and calls the `flask` commands in one process because
each start of Flask takes about a second.
"""

import hashlib
import json
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
import psycopg
from flask import Flask
from psycopg.sql import SQL, Identifier

from panto import create_app
from panto.settings import parse_database_url

DEMO_CATALOG_DIRECTORY = Path(__file__).parent.parent / "demo-catalog"


def get_database_name() -> str:
    name = parse_database_url(os.environ["DATABASE_URL"]).database
    if not name:
        raise click.ClickException("DATABASE_URL must end in a database name.")
    return name


@contextmanager
def connect_to_postgres() -> Iterator[psycopg.Connection]:
    url = parse_database_url(os.environ["DATABASE_URL"]).set(drivername="postgresql")
    try:
        connection = psycopg.connect(
            url.render_as_string(hide_password=False),
            dbname="postgres",
            autocommit=True,
            connect_timeout=5,
        )
    except psycopg.OperationalError as error:
        raise click.ClickException(
            f"Cannot connect to PostgreSQL at {url}.\n{str(error).splitlines()[0]}\n"
            "Install and start PostgreSQL, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST/DATABASE."
        ) from error
    with connection:
        try:
            yield connection
        except psycopg.errors.InsufficientPrivilege as error:
            raise click.ClickException(
                f"PostgreSQL refused: {error}. Give the role {connection.info.user} CREATEDB, "
                f"or create the database {url.database} for it."
            ) from error


def run_flask_command(app: Flask, *arguments: str, stdin: str | None = None) -> str:
    result = app.test_cli_runner().invoke(args=arguments, input=stdin, catch_exceptions=False)
    if result.exit_code != 0:
        raise click.ClickException(f"`flask {' '.join(arguments)}` failed:\n{result.output}")
    return result.stdout


def list_names(app: Flask, command_group: str) -> set[str]:
    return {
        line.split("\t")[0] for line in run_flask_command(app, command_group, "list").split("\n")
    }


def hash_demo_catalog() -> str:
    digest = hashlib.sha256()
    for path in sorted(DEMO_CATALOG_DIRECTORY.rglob("*.*")):
        digest.update(path.read_bytes())
    return digest.hexdigest()


def load_demo_catalog(app: Flask) -> None:
    """Import the suppliers that are missing, or all for a new catalog or asset directory."""
    hash_path = Path(app.config["ASSET_DIRECTORY"]) / f".demo-catalog-{get_database_name()}"
    catalog_hash = hash_demo_catalog()
    is_current = hash_path.exists() and hash_path.read_text() == catalog_hash
    # An interrupted run must leave no hash.
    hash_path.unlink(missing_ok=True)
    existing_names = list_names(app, "suppliers")
    for supplier in json.loads((DEMO_CATALOG_DIRECTORY / "suppliers.json").read_text()):
        name, path = supplier["name"], str(DEMO_CATALOG_DIRECTORY / supplier["file"])
        if name not in existing_names:
            run_flask_command(app, "suppliers", "create", name)
        if name not in existing_names or not is_current:
            click.echo(f"Importing the demo frames of {name}")
            run_flask_command(
                app, "catalog", "import", path, "--supplier", name, "--allow-removals"
            )
    hash_path.write_text(catalog_hash)


@click.group()
def cli() -> None:
    """Manage the database at DATABASE_URL."""


@cli.command("create")
@click.option("--template", default="template1", help="The database to copy.")
def create_database(template: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name()
    with connect_to_postgres() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                SQL("CREATE DATABASE {} TEMPLATE {}").format(Identifier(name), Identifier(template))
            )


@cli.command("drop")
def drop_database() -> None:
    """Drop the database and close its connections."""
    with connect_to_postgres() as connection:
        connection.execute(
            SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(get_database_name()))
        )


@cli.command("prepare")
@click.option("--email", required=True)
@click.option("--password", required=True)
@click.pass_context
def prepare_database(context: click.Context, email: str, password: str) -> None:
    """Create and migrate the database, then add the demo account and catalog."""
    context.invoke(create_database)
    app = create_app()
    run_flask_command(app, "db", "upgrade")
    if email not in list_names(app, "accounts"):
        run_flask_command(app, "accounts", "create", email, stdin=password)
    load_demo_catalog(app)


if __name__ == "__main__":
    cli()
