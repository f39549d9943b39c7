from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class ImportOptions:
    currency: str | None = None
    decimal_separator: str | None = None
    sheet_names: Sequence[str] = ()
    allow_removals: bool = False
    dry_run: bool = False
