"""Checks on text that users publish."""

import re

# C0 and C1 controls (but not the line feed), bidirectional overrides and isolates, and lone
# surrogates. PostgreSQL cannot store NUL or a surrogate, and an override reorders nearby text.
CONTROL_CHARACTER_PATTERN = re.compile(
    r"[\x00-\x09\x0b-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069\ud800-\udfff]"
)


def has_control_characters(text: str) -> bool:
    return CONTROL_CHARACTER_PATTERN.search(text) is not None
