import hmac

from peron.settings import ApiSettings


def compute_digest(settings: ApiSettings, *parts: str) -> str:
    """Return a keyed hash of `parts`.

    Codes, emails and client addresses are too easy to enumerate for an unkeyed hash to hide them.
    """
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, "\n".join(parts).encode(), "sha256").hexdigest()
