from collections import Counter
from dataclasses import dataclass, field


@dataclass
class ImportSummary:
    added_count: int = 0
    changed_count: int = 0
    unchanged_count: int = 0
    removed_count: int = 0
    removed_colour_count: int = 0
    # Each counter maps a description to the number of times that it applied.
    defaults: Counter[str] = field(default_factory=Counter)
    ignored: Counter[str] = field(default_factory=Counter)
    unrecognised_columns: list[str] = field(default_factory=list)

    def format_lines(self) -> list[str]:
        lines = [
            f"Frames: {self.added_count} added, {self.changed_count} changed, "
            f"{self.unchanged_count} unchanged, {self.removed_count} removed."
        ]
        if self.removed_colour_count:
            lines.append(f"Colours removed from remaining frames: {self.removed_colour_count}.")
        for title, counter in (("Defaults", self.defaults), ("Ignored", self.ignored)):
            if counter:
                lines.append(f"{title} ({counter.total()}):")
                lines += [f"  {description}: {count}" for description, count in counter.items()]
        if self.unrecognised_columns:
            names = ", ".join(map(repr, self.unrecognised_columns))
            lines.append(
                f"Unrecognised columns, not imported ({len(self.unrecognised_columns)}): {names}"
            )
        return lines
