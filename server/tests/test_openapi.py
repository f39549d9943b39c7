import json

import pytest
import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from support.accounts import create_bearer_headers
from support.processes import SERVER_DIRECTORY
from tests.helpers import CATALOG_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def catalog(import_frames):
    import_frames((CATALOG_DIRECTORY / "clean.csv").read_bytes())


def test_openapi_file_matches_the_routes(run_command):
    result = run_command("openapi", "print", "--format", "json")

    assert json.loads(result.stdout) == json.loads(OPENAPI_PATH.read_text())


@schema.parametrize()
@settings(max_examples=25)
def test_generated_request_gets_a_documented_response(case, app, catalog):
    # Schemathesis's WSGI client does not decompress responses.
    headers = create_bearer_headers(app) | {"Accept-Encoding": "identity"}

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("path", ["/frames", "/suppliers"])
def test_filled_page_matches_the_schema(client, headers, catalog, path):
    response = client.get(path, headers=headers)

    assert response.json[path.removeprefix("/")]
    assert schema[path]["GET"].is_valid_response(response)
