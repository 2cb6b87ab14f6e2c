import pytest

from peron.settings import ApiSettings, load_settings

GOOGLE_VARIABLES = {"GOOGLE_OAUTH_CLIENT_ID": "id", "GOOGLE_OAUTH_CLIENT_SECRET": "secret"}


@pytest.fixture
def load_api_settings(monkeypatch):
    def load(**variables):
        required_variables = {
            "DATABASE_URL": "postgresql://localhost/peron",
            "SESSION_SECRET": "s" * 32,
            "SMTP_URL": "smtp://localhost",
        }
        for name, value in (required_variables | variables).items():
            monkeypatch.setenv(name, value)
        return load_settings(ApiSettings)

    return load


def test_google_credentials_are_read(load_api_settings):
    settings = load_api_settings(PUBLIC_API_URL="https://api.example", **GOOGLE_VARIABLES)

    assert (settings.google_oauth.client_id, settings.apple_oauth) == ("id", None)


def test_unrelated_vendor_variable_is_ignored(load_api_settings):
    assert load_api_settings(GOOGLE_MAPS_API_KEY="key").google_oauth is None


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"SESSION_SECRET": ""}, "SESSION_SECRET"),
        ({"SESSION_SECRET": "changeme"}, "SESSION_SECRET"),
        ({"SMTP_URL": "mail.example.com"}, "SMTP_URL"),
        ({"GOOGLE_OAUTH_CLIENT_ID": "id"}, "GOOGLE_OAUTH_CLIENT_SECRET"),
        ({"APPLE_OAUTH_PRIVATE_KEY": "not a key"}, "APPLE_OAUTH_PRIVATE_KEY"),
        (GOOGLE_VARIABLES, "PUBLIC_API_URL"),
    ],
)
def test_invalid_variable_is_named(load_api_settings, variables, expected_name):
    with pytest.raises(SystemExit, match=expected_name):
        load_api_settings(**variables)
