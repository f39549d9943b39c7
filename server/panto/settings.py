"""Flask configuration, read from environment variables."""

from collections.abc import Mapping
from pathlib import Path

import click
import jwt
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

REQUIRED_VARIABLES = ("DATABASE_URL", "JWT_SECRET_KEY", "ASSET_DIRECTORY")
MIN_SECRET_KEY_LENGTH = 32
MAX_REQUEST_BYTES = 16 * 1024


class SettingsError(click.ClickException):
    """A missing or invalid environment variable. `flask` prints it without a traceback."""


def load_settings(environment: Mapping[str, str]) -> dict[str, object]:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise SettingsError(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(environment["JWT_SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise SettingsError(
            f"JWT_SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters. "
            "Generate one with `openssl rand -hex 32`."
        )
    proxy_count = environment.get("TRUSTED_PROXY_COUNT") or "0"
    if not proxy_count.isdecimal():
        raise SettingsError(f"TRUSTED_PROXY_COUNT must be a whole number, got {proxy_count!r}.")

    return {
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # Replaces connections that a PostgreSQL restart closed.
            "pool_pre_ping": True,
            # Keeps e-mail addresses and password hashes out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 3},
        },
        "JWT_SECRET_KEY": jwt.Key.load(environment["JWT_SECRET_KEY"], "HS256"),
        # A token expires through its row in auth_sessions, which each use renews.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        # An instance whose clock is behind must accept a token that another just issued.
        "JWT_DECODE_LEEWAY": 60,
        "ASSET_DIRECTORY": Path(environment["ASSET_DIRECTORY"]).absolute(),
        "CORS_ORIGINS": environment.get("CORS_ORIGINS", "").replace(",", " ").split(),
        "TRUSTED_PROXY_COUNT": int(proxy_count),
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "FRAME_PAGE_SIZE": 1000,
        "COMPRESS_ALGORITHM": "gzip",
        # Pages are mostly ids and hashes, which higher levels barely shrink.
        "COMPRESS_LEVEL": 1,
        "API_TITLE": "Panto API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
    }


def parse_database_url(text: str) -> URL:
    message = "DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST/DATABASE."
    try:
        url = make_url(text)
    except (ArgumentError, ValueError):
        raise SettingsError(message) from None
    if url.get_backend_name() not in {"postgres", "postgresql"}:
        raise SettingsError(message)
    return url.set(drivername="postgresql+psycopg")
