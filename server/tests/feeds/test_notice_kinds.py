import pytest

from peron.feeds.notice_kinds import SEVERITY_BY_KIND, classify_notice


@pytest.mark.parametrize(
    ("body", "expected_kind", "expected_severity"),
    [
        ("Zbog nesreće je u tijeku prekid prometa.", "suspension", "severe"),
        ("Promet je OBUSTAVLJEN, a putnike prevoze autobusi.", "suspension", "severe"),
        ("Zbog radova promet će biti obustavljen.", "closure", "disrupted"),
        ("Pruga će biti zatvorena za promet.", "closure", "disrupted"),
        ("Voze autobusi, pa su moguća kašnjenja.", "replacement_buses", "disrupted"),
        ("Vlak 2205 je otkazan.", "cancellations", "disrupted"),
        ("Vlak 2205 neće voziti.", "cancellations", "disrupted"),
        ("Vozi se jednim kolosijekom, uz kašnjenja.", "delays", "info"),
        ("Blagajna kod autobusnog kolodvora je zatvorena.", "other", "info"),
    ],
)
def test_classify_notice_sets_kind_and_severity(body, expected_kind, expected_severity):
    kind = classify_notice("Knin - Split", body)

    assert (kind, SEVERITY_BY_KIND[kind]) == (expected_kind, expected_severity)
