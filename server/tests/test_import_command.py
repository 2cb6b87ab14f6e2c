import pytest
from typer.testing import CliRunner

from peron.cli import app
from tests.feed_builders import build_gtfs_tables, build_zip


@pytest.fixture
def run_import(database_url, session_factory, tmp_path):
    def run(content, url=database_url):
        path = tmp_path / "feed.zip"
        if content is not None:
            path.write_bytes(content)
        return CliRunner().invoke(app, ["import-timetable", str(path)], env={"DATABASE_URL": url})

    return run


def test_import_prints_a_summary(run_import):
    result = run_import(build_zip(build_gtfs_tables(period=("20200101", "20991231"))))

    assert result.exit_code == 0
    assert "and 34 trains (34 written, 0 withdrawn, 0 broken trips skipped)" in result.output


@pytest.mark.parametrize(("content", "cause"), [(b"<html>", "not a zip"), (None, "No such file")])
def test_rejected_feed_exits_with_its_cause(run_import, content, cause):
    result = run_import(content)

    assert result.exit_code == 1
    assert cause in result.output


def test_missing_database_url_is_named(run_import):
    result = run_import(b"", url="")

    assert result.exit_code == 1
    assert "DATABASE_URL: Field required" in result.output
