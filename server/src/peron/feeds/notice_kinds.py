"""Classifies a notice by its Croatian text, because the page states no kind or severity."""

import re
from enum import StrEnum


class NoticeKind(StrEnum):
    SUSPENSION = "suspension"
    REPLACEMENT_BUSES = "replacement_buses"
    CANCELLATIONS = "cancellations"
    CLOSURE = "closure"
    DELAYS = "delays"
    OTHER = "other"


class NoticeSeverity(StrEnum):
    INFO = "info"
    DISRUPTED = "disrupted"
    SEVERE = "severe"


SUSPENSION = r"prekid\w* (\w+ )?promet|\bprekinut|\bobustav"
PLANNED_WORKS = re.compile(r"zbog (planiranih |najavljenih )?radova")

# The first pattern that matches decides.
KIND_PATTERNS = {
    NoticeKind.REPLACEMENT_BUSES: re.compile(r"\bautobus(i|ima|om|a)?\b|zamjensk\w+ prijevoz"),
    NoticeKind.CANCELLATIONS: re.compile(
        r"\botkaz|\bneće (voziti|prometovati)|\bne (voz[ie]|prometuj[eu])\b"
    ),
    NoticeKind.CLOSURE: re.compile(
        rf"zatvor\w+ (je |su )?za (\w+ )?promet|zatvor\w* prug|{SUSPENSION}"
    ),
    NoticeKind.DELAYS: re.compile(r"kašnjenj|\bkasn(e|i|iti)\b"),
}

SEVERITY_BY_KIND = {
    NoticeKind.SUSPENSION: NoticeSeverity.SEVERE,
    NoticeKind.REPLACEMENT_BUSES: NoticeSeverity.DISRUPTED,
    NoticeKind.CANCELLATIONS: NoticeSeverity.DISRUPTED,
    NoticeKind.CLOSURE: NoticeSeverity.DISRUPTED,
    NoticeKind.DELAYS: NoticeSeverity.INFO,
    NoticeKind.OTHER: NoticeSeverity.INFO,
}


def classify_notice(title: str, body: str) -> NoticeKind:
    text = f"{title}\n{body}".lower()
    if re.search(SUSPENSION, text) and not PLANNED_WORKS.search(text):
        return NoticeKind.SUSPENSION
    return next(
        (kind for kind, pattern in KIND_PATTERNS.items() if pattern.search(text)), NoticeKind.OTHER
    )
