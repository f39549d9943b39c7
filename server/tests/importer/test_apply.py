import pytest

from panto.catalog.importer import progress
from tests.helpers import build_row, build_rows, encode_glb, encode_image, execute_sql


@pytest.fixture
def full_rows(catalog_directory):
    """Two colours of one frame, with a value in every column."""
    (catalog_directory / "a.png").write_bytes(encode_image())
    (catalog_directory / "a.glb").write_bytes(encode_glb())
    values = {"model": "Marlow", "type": "sun", "gender": "kids", "shape": "oval", "rim": "half"}
    values |= {"material": "metal", "colour_hex": "#123456", "model_file": "a.glb"}
    values |= {"image": "a.png", "gallery": "a.png", "texture": "a.png"}
    return [build_row(colour=colour, **values) for colour in ("Black", "Red")]


def replace_price(frame, price_minor, updated_at):
    variants = [variant | {"priceMinor": price_minor} for variant in frame["variants"]]
    return frame | {"priceMinor": price_minor, "updatedAt": updated_at, "variants": variants}


def test_unknown_supplier_is_refused_with_a_suggestion(get_refusal):
    message = get_refusal([build_row()], "--supplier", "Acmee")

    assert "Unknown supplier 'Acmee'. Did you mean 'Acme'?" in message


def test_summary_counts_added_changed_unchanged_and_removed(run_import):
    run_import(build_rows(6))
    rows = [*build_rows(2, price="120"), *build_rows(5)[2:], build_row(code="NEW")]

    result = run_import(rows)

    assert "Frames: 1 added, 2 changed, 3 unchanged, 1 removed." in result.stdout


def test_summary_counts_defaults_and_unrecognised_input(run_import):
    result = run_import(build_rows(2, shape="Clubround", Cost="40"))

    assert "  gender = unisex: 2\n" in result.stdout
    assert "  unknown shape 'Clubround': 2\n" in result.stdout
    assert "Unrecognised columns, not imported (1): 'Cost'" in result.stdout


def test_minimal_file_gets_defaults(import_frames):
    [frame] = import_frames("code,size\nA1,52-18-140\n")

    expected_values = {"modelName": "A1", "type": "optical", "gender": "unisex", "shape": "other"}
    expected_values |= {
        "material": "other",
        "rimType": "full",
        "priceMinor": None,
        "currency": None,
    }
    assert frame.items() >= expected_values.items()
    assert [variant["colourName"] for variant in frame["variants"]] == ["Standard"]


def test_swatch_comes_from_the_name_unless_a_hex_is_given(import_frames):
    [frame] = import_frames([build_row(colour_hex=""), build_row(colour="Red", colour_hex="#f00")])

    assert [variant["colourHex"] for variant in frame["variants"]] == ["#1A1A1A", "#FF0000"]


def test_importing_again_changes_nothing(app, import_frames, full_rows):
    expected_frames = import_frames(full_rows)
    expected_revisions = execute_sql(app, "SELECT created_at FROM catalog_revisions")

    assert import_frames(full_rows) == expected_frames
    assert execute_sql(app, "SELECT created_at FROM catalog_revisions") == expected_revisions


@pytest.mark.parametrize(
    "price_list",
    [
        "code,size,colour,price\nA1,52-18-140,Black,120\nA1,52-18-140,Red,120\n",
        "code,size,price\nA1,52-18-140,120\n",
    ],
)
def test_price_list_keeps_all_other_values(import_frames, full_rows, price_list):
    [stored_frame] = import_frames(full_rows)

    [frame] = import_frames(price_list)

    assert frame == replace_price(stored_frame, 12000, frame["updatedAt"])


def test_file_without_prices_keeps_prices_and_their_currency(import_frames):
    import_frames([build_row()])

    [frame] = import_frames([build_row(price=None, currency="JPY")])

    assert (frame["priceMinor"], frame["currency"], frame["currencyExponent"]) == (10000, "EUR", 2)


def test_blank_cell_clears_the_stored_value(import_frames, full_rows):
    import_frames(full_rows)

    [frame] = import_frames([build_row(image="", model_file="")])

    assert (frame["modelUrl"], frame["variants"][0]["imageUrl"]) == (None, None)


def test_colours_follow_the_file(import_frames):
    import_frames([build_row(colour=colour) for colour in ("Black", "Red", "Blue")])

    [frame] = import_frames([build_row(colour=colour) for colour in ("Blue", "Gold", "Black")])

    assert [variant["colourName"] for variant in frame["variants"]] == ["Blue", "Gold", "Black"]


def test_letter_case_does_not_change_ids(import_frames):
    [stored_frame] = import_frames([build_row(code="ab 1", colour="black")])

    [frame] = import_frames([build_row(code="AB  1", colour="BLACK")])

    assert frame["variants"][0]["id"] == stored_frame["variants"][0]["id"]


def test_frame_value_may_be_given_in_only_one_of_its_rows(import_frames):
    [frame] = import_frames([build_row(shape=""), build_row(colour="Red", shape="oval")])

    assert frame["shape"] == "oval"


def test_rows_that_disagree_about_a_frame_are_refused(get_refusal):
    message = get_refusal([build_row(shape="round"), build_row(colour="Red", shape="oval")])

    assert "row 3, column 'shape': 'oval' conflicts with 'round' in row 2" in message


def test_removing_more_than_half_is_refused(import_frames, get_refusal, pull_frames):
    expected_frames = import_frames(build_rows(5))

    message = get_refusal(build_rows(2, price="120"))

    assert "would remove 3 of the 5 frames" in message
    assert pull_frames() == expected_frames


@pytest.mark.parametrize(("frame_count", "options"), [(2, []), (1, ["--allow-removals"])])
def test_removing_half_or_with_the_option_is_allowed(import_frames, frame_count, options):
    import_frames(build_rows(4))

    assert len(import_frames(build_rows(frame_count), *options)) == frame_count


def test_import_leaves_other_suppliers_alone(run_command, import_frames):
    run_command("suppliers", "create", "Other")
    other_frames = import_frames([build_row()], "--supplier", "Other")

    frames = import_frames([build_row(price="120")])

    assert len(frames) == 2
    assert other_frames[0] in frames


def test_dry_run_reports_and_saves_nothing(run_import, pull_frames, full_rows, asset_directory):
    result = run_import(full_rows, "--dry-run")

    assert "Frames: 1 added" in result.stdout
    assert pull_frames() == []
    assert not asset_directory.exists()


def test_long_run_reports_progress(run_import, monkeypatch):
    monkeypatch.setattr(progress, "REPORT_INTERVAL_SECONDS", 0)

    result = run_import(build_rows(2))

    assert "Rows read: 2\n" in result.stderr
    assert "Frames applied: 1 of 2\n" in result.stderr
