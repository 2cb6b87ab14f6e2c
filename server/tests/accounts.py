from dataclasses import dataclass

from peron.users.models import User

EMAIL = "ana@example.com"
PASSWORD = "correct horse"


@dataclass(frozen=True)
class Account:
    user: User
    token: str

    @property
    def headers(self):
        return build_auth_headers(self.token)


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_refusal(response):
    """Return the status and the error code of a refused request."""
    return response.status_code, response.json().get("code")
