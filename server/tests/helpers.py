import csv
import io
import json
import struct
import time
from pathlib import Path

from openpyxl import Workbook
from PIL import Image
from sqlalchemy import text

from panto.database import db

SUPPLIER_NAME = "Acme"
CATALOG_DIRECTORY = Path(__file__).parent / "fixtures" / "catalogs"


def execute_sql(app, statement):
    """Run and commit one statement, and return its first column."""
    with app.app_context(), db.engine.begin() as connection:
        result = connection.execute(text(statement))
        return result.scalars().all() if result.returns_rows else None


def clear_tables(app, table_names=None):
    with app.app_context(), db.engine.begin() as connection:
        for table in reversed(db.metadata.sorted_tables):
            if table_names is None or table.name in table_names:
                connection.execute(table.delete())


def wait_until_blocked(app, timeout_seconds=60):
    """Wait until a connection to the test database is waiting for a lock."""
    deadline = time.monotonic() + timeout_seconds
    while not execute_sql(
        app,
        "SELECT pid FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'",
    ):
        assert time.monotonic() < deadline, "No connection waited for a lock."
        time.sleep(0.02)


def build_row(**values):
    """Return a valid row with `values` in place of its own. None drops a column."""
    row = {"code": "A1", "size": "52-18-140", "colour": "Black", "price": "100", "currency": "EUR"}
    return {column: value for column, value in (row | values).items() if value is not None}


def build_rows(frame_count, **values):
    return [build_row(code=f"F{index:03}", **values) for index in range(frame_count)]


def encode_rows(rows):
    output = io.StringIO()
    writer = csv.DictWriter(output, fieldnames=rows[0])
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return workbook


def encode_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_image(size=(40, 20), colour="navy", mode="RGB", image_format="PNG", **options):
    output = io.BytesIO()
    Image.new(mode, size, colour).save(output, image_format, **options)
    return output.getvalue()


def encode_glb(**overrides):
    """Return a GLB file of one triangle, with `overrides` in its JSON document."""
    positions = struct.pack("<9f", 0, 0, 0, 1, 0, 0, 0, 1, 0)
    document = {
        "asset": {"version": "2.0"},
        "scenes": [{"nodes": [0]}],
        "nodes": [{"mesh": 0}],
        "meshes": [{"primitives": [{"attributes": {"POSITION": 0}}]}],
        "accessors": [{"bufferView": 0, "componentType": 5126, "count": 3, "type": "VEC3"}],
        "bufferViews": [{"buffer": 0, "byteLength": len(positions)}],
        "buffers": [{"byteLength": len(positions)}],
    }
    json_chunk = json.dumps(document | overrides).encode()
    json_chunk += b" " * (-len(json_chunk) % 4)
    chunks = struct.pack("<I4s", len(json_chunk), b"JSON") + json_chunk
    chunks += struct.pack("<I4s", len(positions), b"BIN\0") + positions
    return struct.pack("<4sII", b"glTF", 2, 12 + len(chunks)) + chunks
