from pathlib import Path

import pytest
from pydantic import ValidationError

from peron.settings import ApiSettings, DatabaseSettings, load_settings

EXAMPLE_PATH = Path(__file__).parents[1] / ".env.example"


def test_example_secret_is_refused():
    with pytest.raises(ValidationError, match="got a placeholder"):
        ApiSettings(_env_file=EXAMPLE_PATH)


def test_malformed_database_url_is_refused_without_its_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://peron:hunter2/peron")

    with pytest.raises(SystemExit, match="DATABASE_URL") as error:
        load_settings(DatabaseSettings)

    assert "hunter2" not in str(error.value)
