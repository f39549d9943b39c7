import pytest

from tests.helpers import SUPPLIER_NAME, build_rows


def test_list_shows_state_and_frame_count(run_command, run_import):
    run_import(build_rows(2))
    run_command("suppliers", "create", "  Éclat   d'Or; DROP TABLE ")
    run_command("suppliers", "deactivate", "éclat d'or; drop table")

    result = run_command("suppliers", "list")

    assert result.stdout.splitlines() == [
        "Acme\tactive\t2 frames",
        "Éclat d'Or; DROP TABLE\tinactive\t0 frames",
    ]


@pytest.mark.parametrize(
    ("name", "expected_message"),
    [("ACME", "already exists"), (" ", "1 to 120 printable"), ("A\tB", "1 to 120 printable")],
)
def test_create_refuses_an_invalid_name(run_command, supplier, name, expected_message):
    result = run_command("suppliers", "create", name)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_deactivation_and_activation_reach_a_synced_tablet(run_command, supplier, create_tablet):
    tablet = create_tablet()
    tablet.sync_catalog()
    states = []

    for command in ("deactivate", "activate"):
        run_command("suppliers", command, SUPPLIER_NAME)
        states += [item["active"] for item in tablet.sync_suppliers()["suppliers"]]

    assert states == [False, True]


def test_activating_an_active_supplier_changes_nothing(run_command, supplier, create_tablet):
    tablet = create_tablet()
    tablet.sync_catalog()

    run_command("suppliers", "activate", SUPPLIER_NAME)

    assert tablet.sync_suppliers()["suppliers"] == []
