"""The Panto server: accounts and the shared frame catalog."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask, Response
from flask_compress import Compress
from flask_cors import CORS
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from panto import health
from panto.api import create_api
from panto.auth import routes as auth_routes
from panto.auth.commands import accounts_cli
from panto.auth.tokens import jwt_manager
from panto.catalog import routes as catalog_routes
from panto.catalog.commands import catalog_cli, suppliers_cli
from panto.database import db
from panto.settings import load_settings

MIGRATION_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config.update(load_settings(environment))

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY), render_as_batch=False)
    jwt_manager.init_app(app)
    Compress(app)
    if app.config["CORS_ORIGINS"]:
        CORS(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0
    )
    app.after_request(add_default_headers)

    api = create_api(app)
    for blueprint in (auth_routes.blueprint, catalog_routes.blueprint, health.blueprint):
        api.register_blueprint(blueprint)
    for command_group in (accounts_cli, catalog_cli, suppliers_cli):
        app.cli.add_command(command_group)
    return app


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response
