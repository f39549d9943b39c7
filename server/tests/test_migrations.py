import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from panto.database import db
from support.databases import create_environment, open_app


@pytest.fixture
def upgraded_app(tmp_path):
    with create_environment(tmp_path) as environment, open_app(environment) as app:
        yield app


def test_upgraded_empty_database_equals_the_models(upgraded_app):
    with upgraded_app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, db.metadata) == []


def test_downgrade_removes_every_table(upgraded_app):
    with upgraded_app.app_context():
        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_command_on_an_unmigrated_database_says_to_upgrade(upgraded_app):
    with upgraded_app.app_context():
        flask_migrate.downgrade(revision="base")

    result = upgraded_app.test_cli_runner().invoke(args=["suppliers", "list"])

    assert "Run `flask db upgrade`" in result.stderr
