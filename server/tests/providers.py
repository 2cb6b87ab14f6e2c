from dev.accounts.oauth_credentials import build_apple_settings, build_google_settings
from peron.auth.oauth.clients import create_oidc_clients


def configure_providers(app, stand_in_url):
    settings = app.state.settings
    settings.public_api_url = "http://api.test"
    settings.google_oauth = build_google_settings(stand_in_url)
    settings.apple_oauth = build_apple_settings(stand_in_url)
    app.state.oidc_clients = create_oidc_clients(settings)
