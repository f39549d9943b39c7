import pytest
from hypothesis import HealthCheck, settings

from support.accounts import create_bearer_headers
from support.databases import create_environment, open_app
from support.tablet import SimulatedTablet
from tests.helpers import SUPPLIER_NAME, clear_tables, encode_rows

settings.register_profile(
    "panto",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("panto")


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    with create_environment(tmp_path_factory.mktemp("assets")) as environment:
        yield environment


@pytest.fixture(scope="session")
def session_app(environment):
    with open_app(environment) as app:
        yield app


@pytest.fixture
def asset_directory(tmp_path):
    return tmp_path / "assets"


@pytest.fixture
def catalog_directory(tmp_path):
    directory = tmp_path / "supplier"
    directory.mkdir()
    return directory


@pytest.fixture
def app(session_app, asset_directory, monkeypatch):
    monkeypatch.setitem(session_app.config, "ASSET_DIRECTORY", asset_directory)
    clear_tables(session_app)
    return session_app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def headers(app):
    return create_bearer_headers(app)


@pytest.fixture
def run_command(app):
    def run_command(*arguments, stdin=None):
        runner = app.test_cli_runner()
        return runner.invoke(args=list(map(str, arguments)), input=stdin, catch_exceptions=False)

    return run_command


@pytest.fixture
def supplier(run_command):
    run_command("suppliers", "create", SUPPLIER_NAME)


@pytest.fixture
def run_import(run_command, supplier, catalog_directory):
    """Import bytes, text or a list of rows, and return the command's result."""

    def run_import(content, *options):
        path = catalog_directory / "catalog"
        if isinstance(content, list):
            content = encode_rows(content)
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return run_command("catalog", "import", path, "--supplier", SUPPLIER_NAME, *options)

    return run_import


@pytest.fixture
def create_tablet(app, headers):
    def get_json(path, parameters):
        response = app.test_client().get(path, query_string=parameters, headers=headers)
        assert response.status_code == 200, response.text
        return response.json

    return lambda: SimulatedTablet(get_json)


@pytest.fixture
def pull_frames(create_tablet):
    """Return the frames that a new tablet receives, sorted by code and lens width."""

    def pull_frames():
        tablet = create_tablet()
        tablet.sync_catalog()
        return sorted(
            tablet.frames.values(), key=lambda frame: (frame["code"], frame["lensWidthMm"])
        )

    return pull_frames


@pytest.fixture
def import_frames(run_import, pull_frames):
    """Import a file that must be accepted, and return the frames that a tablet then receives."""

    def import_frames(content, *options):
        result = run_import(content, *options)
        assert result.exit_code == 0, result.output
        return pull_frames()

    return import_frames


@pytest.fixture
def get_refusal(run_import):
    """Import a file that must be refused, and return the error message."""

    def get_refusal(content, *options):
        result = run_import(content, *options)
        assert result.exit_code != 0, result.output
        return result.stderr

    return get_refusal
