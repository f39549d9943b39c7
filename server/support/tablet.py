"""The tablet's side of the sync protocol, in memory."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

Json = dict[str, Any]


@dataclass
class SimulatedTablet:
    # Takes a path and query parameters, and returns the response body or raises.
    get_json: Callable[[str, dict[str, str]], Json]
    # Selects what is kept of each frame.
    project_frame: Callable[[Json], Any] = dict
    suppliers: dict[str, Json] = field(default_factory=dict)
    frames: dict[str, Any] = field(default_factory=dict)
    stale_frame_ids: set[str] = field(default_factory=set)
    suppliers_updated_since: str = ""
    frames_updated_since: str = ""
    cursor: str = ""

    def sync_catalog(self) -> None:
        self.sync_suppliers()
        while self.sync_frame_page()["nextCursor"]:
            pass

    def sync_suppliers(self) -> Json:
        page = self.get_json("/suppliers", {"updatedSince": self.suppliers_updated_since})
        if page["resetRequired"]:
            self.suppliers.clear()
        self.suppliers |= {supplier["id"]: supplier for supplier in page["suppliers"]}
        self.suppliers_updated_since = page["nextUpdatedSince"]
        return page

    def sync_frame_page(self) -> Json:
        page = self.get_json(
            "/frames", {"updatedSince": self.frames_updated_since, "cursor": self.cursor}
        )
        if page["resetRequired"]:
            self.stale_frame_ids = set(self.frames)
        for frame in page["frames"]:
            self.frames[frame["id"]] = self.project_frame(frame)
            self.stale_frame_ids.discard(frame["id"])
        removed_ids = set(page["removedIds"])
        self.cursor = page["nextCursor"] or ""
        if not self.cursor:
            self.frames_updated_since = page["nextUpdatedSince"]
            removed_ids |= self.stale_frame_ids
            self.stale_frame_ids = set()
        for frame_id in removed_ids:
            self.frames.pop(frame_id, None)
        return page
