"""Checks on text that comes from requests, files and the command line."""

import re

# PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate.
INVALID_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")


def has_invalid_character(text: str) -> bool:
    """Return whether `text` has a control character or an unpaired surrogate."""
    return INVALID_CHARACTER.search(text) is not None
