import pytest

from panto import create_app
from panto.settings import SettingsError


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET_KEY", "ASSET_DIRECTORY"])
def test_server_refuses_to_start_without_a_required_variable(environment, name):
    with pytest.raises(SettingsError, match=f"Missing environment variables: {name}"):
        create_app(environment | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET_KEY", "secret"),
        ("DATABASE_URL", "sqlite://"),
        ("DATABASE_URL", "localhost"),
        ("TRUSTED_PROXY_COUNT", "yes"),
    ],
)
def test_server_refuses_an_invalid_variable(environment, name, value):
    with pytest.raises(SettingsError, match=f"{name} must"):
        create_app(environment | {name: value})
