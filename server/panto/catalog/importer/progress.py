"""Progress lines on standard error, for terminals and logs alike."""

import time
from collections.abc import Iterable, Iterator, Sized
from typing import TypeVar

import click

REPORT_INTERVAL_SECONDS = 2.0

Item = TypeVar("Item")


def track_progress(items: Iterable[Item], label: str, total: int | None = None) -> Iterator[Item]:
    """Yield `items`, and print the count so far at each interval. A short run prints nothing."""
    if isinstance(items, Sized):
        total = len(items)
    suffix = "" if total is None else f" of {total:,}"
    report_time = time.monotonic() + REPORT_INTERVAL_SECONDS
    for item_count, item in enumerate(items, start=1):
        yield item
        if time.monotonic() >= report_time:
            click.echo(f"{label}: {item_count:,}{suffix}", err=True)
            report_time = time.monotonic() + REPORT_INTERVAL_SECONDS
