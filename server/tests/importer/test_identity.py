"""Which rows form one frame or one colour, within a file and between imports."""

import pytest

from tests.helpers import build_row, build_rows, encode_image


def list_colour_names(frame):
    return [variant["colourName"] for variant in frame["variants"]]


@pytest.mark.parametrize("header", ["Colour Code,Colour", "Color,Color Description"])
def test_colour_code_distinguishes_colours_that_share_a_name(import_frames, header):
    [frame] = import_frames(
        f"Style,Size,{header}\n"
        "A1,52-18-140,901,Black\nA1,52-18-140,901/58,BLACK\nA1,52-18-140,710,Havana\n"
    )

    assert list_colour_names(frame) == ["Black 901", "BLACK 901/58", "Havana"]


def test_colour_code_replaces_a_blank_colour_name(import_frames):
    [frame] = import_frames(
        "Style,Size,Colour Code,Colour\nA1,52-18-140,C1,\nA1,52-18-140,C2,Red\n"
    )

    assert list_colour_names(frame) == ["C1", "Red"]


@pytest.mark.parametrize(
    "content",
    [
        "Style,Size,Colour,Lens Tint\nA1,52-18-140,Black,Green\nA1,52-18-140,Black,Grey\n",
        "Style,Size,Finish\nA1,52-18-140,Black\nA1,52-18-140,Havana\n",
    ],
)
def test_rows_that_differ_only_in_an_unrecognised_column_are_refused(get_refusal, content):
    assert "as row 2, but differs in a column that is not imported" in get_refusal(content)


@pytest.mark.parametrize("name", ["SKU", "Item Number"])
def test_code_column_that_differs_by_colour_is_refused(get_refusal, name):
    message = get_refusal(
        f"{name},Model,Size,Colour\nA1-BK,A1,52-18-140,Black\nA1-HV,A1,52-18-140,Havana\n"
    )

    assert f"row 3, column '{name}': 'A1-HV' and 'A1-BK' in row 2 are colours of one" in message


def test_sku_that_colours_share_is_the_code(import_frames):
    frames = import_frames(
        "SKU,Model,Size,Colour\n"
        "A1,Marlow,52-18-140,Black\nA1,Marlow,52-18-140,Red\nS1,Marlow,52-18-140,Havana\n"
    )

    assert [frame["code"] for frame in frames] == ["A1", "S1"]


def test_column_named_code_may_differ_by_colour(import_frames):
    rows = [build_row(code=colour, model="Marlow", colour=colour) for colour in ("Black", "Red")]

    assert len(import_frames(rows)) == 2


def test_price_list_with_colour_codes_for_names_is_refused(import_frames, get_refusal):
    import_frames([build_row(colour="Black"), build_row(colour="Havana")])

    message = get_refusal("code,size,colour code,price\nA1,52-18-140,C1,90\nA1,52-18-140,C2,90\n")

    assert "would remove 2 of the 2 colours" in message


def test_summary_counts_removed_colours(run_import):
    run_import([build_row(colour="Black"), build_row(colour="Havana")])

    result = run_import([build_row(colour="Black")])

    assert "Colours removed from remaining frames: 1." in result.stdout


def test_code_that_lost_its_leading_zero_is_refused(import_frames, get_refusal):
    import_frames([*build_rows(2), build_row(code="0204")])

    message = get_refusal([*build_rows(2), build_row(code="204")])

    assert "would replace code '0204' with '204'" in message


@pytest.fixture
def gallery_frame(import_frames, catalog_directory):
    """A frame in Black and Red whose gallery shows Black."""
    (catalog_directory / "a.png").write_bytes(encode_image())
    [frame] = import_frames([build_row(gallery="a.png"), build_row(colour="Red", gallery="")])
    return frame


def test_price_list_in_another_order_keeps_the_gallery_colour_first(import_frames, gallery_frame):
    [frame] = import_frames([build_row(colour="Red"), build_row(colour="Black")])

    assert frame == gallery_frame


def test_gallery_is_removed_with_its_colour(import_frames, gallery_frame):
    [frame] = import_frames([build_row(colour="Red")])

    assert frame["imageUrls"] == []
