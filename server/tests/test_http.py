import gzip
import json
from contextlib import contextmanager

import pytest
from psycopg import sql
from sqlalchemy import make_url

from panto.catalog import pages
from support.databases import connect_to_server, open_app
from tests.helpers import build_rows

ORIGIN = "https://preview.example.com"


@contextmanager
def take_database_offline(environment):
    """Close the test database's connections and refuse new ones."""
    database_name = make_url(environment["DATABASE_URL"]).database
    allow_connections = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server() as connection:
        connection.execute(allow_connections.format(sql.Identifier(database_name), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [database_name],
        )
        try:
            yield
        finally:
            connection.execute(allow_connections.format(sql.Identifier(database_name), True))


def test_health_needs_no_token(client):
    assert client.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/unknown", 404), ("DELETE", "/frames", 405), ("GET", "/frames", 401)],
)
def test_errors_share_one_json_shape(client, method, path, expected_code):
    response = client.open(path, method=method)

    assert response.json.keys() == {"code", "status", "message"}
    assert response.json["code"] == response.status_code == expected_code


def test_unexpected_error_gets_the_json_shape_without_details(client, headers, monkeypatch):
    monkeypatch.setattr(pages, "read_supplier_page", lambda _: {}["secret detail"])

    response = client.get("/suppliers", headers=headers)

    assert response.json["code"] == 500
    assert "secret detail" not in response.text


@pytest.mark.parametrize(
    ("path", "parameter", "value"),
    [
        ("/suppliers", "updatedSince", "yesterday"),
        ("/frames", "updatedSince", "2026-01-01T00:00:00"),
        ("/frames", "updatedSince", "0001-01-01T00:00:00+23:59"),
        ("/frames", "updatedSince", "\0"),
        ("/frames", "cursor", "abc"),
        ("/frames", "cursor", "2026-01-01T00:00:00Z_xyz_2026-01-01T00:00:00Z"),
    ],
)
def test_malformed_position_gets_400_naming_the_parameter(client, headers, path, parameter, value):
    response = client.get(path, query_string={parameter: value}, headers=headers)

    assert response.status_code == 400
    assert list(response.json["errors"]["query"]) == [parameter]


def test_oversized_body_gets_413(client):
    response = client.post("/auth/sign-in", json={"email": "x" * 20_000, "password": "x"})

    assert response.json["code"] == 413


def test_frame_page_is_compressed(client, headers, run_import):
    run_import(build_rows(5))

    response = client.get("/frames", headers=headers | {"Accept-Encoding": "gzip, br"})

    assert len(json.loads(gzip.decompress(response.data))["frames"]) == 5


def test_frame_page_is_never_cached(client, headers):
    assert client.get("/frames", headers=headers).headers["Cache-Control"] == "no-store"


def test_cors_is_off_by_default(client):
    response = client.get("/health", headers={"Origin": ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize(
    ("origin", "expected_header"), [(ORIGIN, ORIGIN), (f"{ORIGIN}.other.example", None)]
)
def test_cors_allows_only_configured_origins(environment, origin, expected_header):
    with open_app(environment | {"CORS_ORIGINS": ORIGIN}) as app:
        response = app.test_client().get("/health", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


@pytest.mark.parametrize("path", ["/health", "/frames"])
def test_database_outage_gets_503(client, headers, environment, path):
    with take_database_offline(environment):
        response = client.get(path, headers=headers)

    assert (response.status_code, response.json["code"]) == (503, 503)


def test_first_request_after_an_outage_succeeds(client, headers, environment):
    with take_database_offline(environment):
        client.get("/frames", headers=headers)

    assert client.get("/frames", headers=headers).status_code == 200


def test_command_reports_a_database_outage(run_command, environment):
    with take_database_offline(environment):
        result = run_command("suppliers", "list")

    assert result.exit_code == 1
    assert "PostgreSQL at DATABASE_URL failed" in result.stderr
