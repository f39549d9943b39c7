import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import event

from panto.database import db
from tests.helpers import SUPPLIER_NAME, build_row, build_rows, clear_tables, execute_sql

CATALOG_TABLE_NAMES = {"catalog_revisions", "suppliers", "frames", "frame_variants"}


@pytest.fixture(autouse=True)
def use_small_pages(app, monkeypatch):
    monkeypatch.setitem(app.config, "FRAME_PAGE_SIZE", 2)


@pytest.fixture
def tablet(create_tablet, run_import):
    """A tablet that has synced five frames."""
    run_import(build_rows(5))
    tablet = create_tablet()
    tablet.sync_catalog()
    return tablet


@pytest.fixture
def rebuild_server(app, run_command):
    def rebuild_server():
        clear_tables(app, CATALOG_TABLE_NAMES)
        run_command("suppliers", "create", SUPPLIER_NAME)

    return rebuild_server


def list_codes(frames):
    return sorted(frame["code"] for frame in frames)


def test_empty_server_gives_a_position_that_stays_valid(create_tablet, run_command):
    tablet = create_tablet()
    tablet.sync_catalog()
    run_command("suppliers", "create", SUPPLIER_NAME)

    page = tablet.sync_suppliers()

    assert (len(page["suppliers"]), page["resetRequired"]) == (1, False)


def test_equal_timestamps_across_pages_lose_no_frame(tablet):
    frames = tablet.frames.values()

    assert len({frame["updatedAt"] for frame in frames}) == 1
    assert list_codes(frames) == ["F000", "F001", "F002", "F003", "F004"]


def test_only_the_last_page_has_a_position_and_no_cursor(create_tablet, run_import):
    run_import(build_rows(4))
    tablet = create_tablet()

    pages = [tablet.sync_frame_page(), tablet.sync_frame_page()]

    assert [bool(page["nextCursor"]) for page in pages] == [True, False]
    assert [bool(page["nextUpdatedSince"]) for page in pages] == [False, True]


def test_sync_without_changes_does_not_read_frames(app, tablet):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    page = tablet.sync_frame_page()
    event.remove(engine, "before_cursor_execute", record_statement)

    assert page["frames"] == []
    assert statements
    assert not [statement for statement in statements if "FROM frames" in statement]


def test_variant_only_edit_resends_its_frame(tablet, run_import):
    rows = build_rows(5, colour_hex="#1A1A1A")
    rows[3]["colour_hex"] = "#000000"
    run_import(rows)

    [frame] = tablet.sync_frame_page()["frames"]

    assert (frame["code"], frame["variants"][0]["colourHex"]) == ("F003", "#000000")


def test_removed_frame_is_reported_by_id(tablet, run_import):
    ids_by_code = {frame["code"]: frame_id for frame_id, frame in tablet.frames.items()}
    run_import(build_rows(4))

    page = tablet.sync_frame_page()

    assert (page["frames"], page["removedIds"]) == ([], [ids_by_code["F004"]])


@pytest.mark.parametrize("syncs_in_between", [True, False])
def test_removed_then_readded_frame_returns_with_its_id(tablet, run_import, syncs_in_between):
    expected_ids = set(tablet.frames)
    run_import(build_rows(4))
    if syncs_in_between:
        tablet.sync_catalog()
    run_import(build_rows(5))

    tablet.sync_catalog()

    assert set(tablet.frames) == expected_ids


def test_change_in_frame_count_resends_the_supplier(tablet, run_import):
    run_import(build_rows(4))

    [supplier] = tablet.sync_suppliers()["suppliers"]

    assert supplier["frameCount"] == 4


def test_price_change_does_not_resend_the_supplier(tablet, run_import):
    run_import(build_rows(5, price="120"))

    assert tablet.sync_suppliers()["suppliers"] == []


def test_edit_to_an_already_received_frame_arrives_in_the_same_pull(create_tablet, run_import):
    run_import(build_rows(5))
    tablet = create_tablet()
    tablet.sync_frame_page()
    run_import(build_rows(5, price="120"))

    tablet.sync_catalog()

    assert [frame["priceMinor"] for frame in tablet.frames.values()] == [12000] * 5


def test_revision_increases_when_the_clock_goes_back(app, tablet, run_import):
    execute_sql(app, "INSERT INTO catalog_revisions VALUES (now() + interval '1 day')")
    tablet.sync_catalog()
    run_import(build_rows(6))

    assert list_codes(tablet.sync_frame_page()["frames"]) == ["F005"]


def test_unknown_revision_resets_to_the_first_page(tablet, rebuild_server, run_import):
    rebuild_server()
    run_import(build_rows(3))

    pages = [tablet.sync_suppliers(), tablet.sync_frame_page(), tablet.sync_frame_page()]

    assert [page["resetRequired"] for page in pages] == [True, True, False]
    assert list_codes(tablet.frames.values()) == ["F000", "F001", "F002"]


def test_restore_between_pages_resets_although_the_cursor_key_survives(
    app, create_tablet, run_import
):
    run_import(build_rows(5))
    run_import(build_rows(6))
    tablet = create_tablet()
    tablet.sync_frame_page()
    newest_revision = "(SELECT max(created_at) FROM catalog_revisions)"
    execute_sql(app, f"DELETE FROM frames WHERE updated_at = {newest_revision}")
    execute_sql(app, f"DELETE FROM catalog_revisions WHERE created_at = {newest_revision}")

    assert tablet.sync_frame_page()["resetRequired"]


def test_ids_are_fixed_by_natural_keys(import_frames):
    [frame] = import_frames([build_row()])

    assert frame["supplierId"] == "a97afbdb-a749-5d7b-8de4-d03891594832"
    assert frame["id"] == "14d07a0b-7765-50d5-8e30-912bb5b859e1"
    assert frame["variants"][0]["id"] == "cafcacd6-7fb5-55bf-98eb-d29bd9fc0227"


def test_reserialize_resends_frames_with_rebuilt_json(app, tablet, run_command):
    execute_sql(app, "UPDATE frames SET serialized_json = '{}'")

    run_command("catalog", "reserialize")

    assert [frame["priceMinor"] for frame in tablet.sync_frame_page()["frames"]] == [10000, 10000]


PRICES_BY_CODE = st.dictionaries(st.sampled_from("ABCDEF"), st.integers(1, 3), min_size=1)


@settings(max_examples=15)
@given(
    steps=st.lists(st.sampled_from(["page", "page", "rebuild"]) | PRICES_BY_CODE, max_size=8),
    final_prices=PRICES_BY_CODE,
)
def test_tablet_ends_equal_to_the_last_import(
    create_tablet, run_import, rebuild_server, steps, final_prices
):
    rebuild_server()
    tablet = create_tablet()

    for step in [*steps, final_prices]:
        if step == "page":
            tablet.sync_frame_page()
        elif step == "rebuild":
            rebuild_server()
        else:
            rows = [build_row(code=code, price=price) for code, price in step.items()]
            run_import(rows, "--allow-removals")
    tablet.sync_catalog()

    frames = tablet.frames.values()
    assert {frame["code"]: frame["priceMinor"] // 100 for frame in frames} == final_prices
