"""`flask suppliers` and `flask catalog` commands."""

import click
from sqlalchemy import select

from panto.catalog import suppliers
from panto.catalog.frames import list_frame_ids, load_frame_records
from panto.catalog.importer.command import import_file
from panto.catalog.models import Supplier
from panto.catalog.writer import write_catalog
from panto.cli import CommandGroup
from panto.database import db

suppliers_cli = CommandGroup("suppliers", help="Manage frame suppliers.")
catalog_cli = CommandGroup("catalog", help="Manage the frame catalog.")
catalog_cli.add_command(import_file)


@suppliers_cli.command("create")
@click.argument("name")
def create_supplier(name: str) -> None:
    """Create an active supplier with no frames."""
    click.echo(f"Created supplier {suppliers.create_supplier(name).name}.")


@suppliers_cli.command("list")
def list_suppliers() -> None:
    """Print each supplier's name, state and frame count, tab-separated."""
    for supplier in db.session.scalars(select(Supplier).order_by(Supplier.name)):
        state = "active" if supplier.active else "inactive"
        click.echo(f"{supplier.name}\t{state}\t{supplier.frame_count} frames")


@suppliers_cli.command("activate")
@click.argument("name")
def activate_supplier(name: str) -> None:
    """Offer a supplier's frames on tablets again."""
    click.echo(f"Activated {suppliers.set_supplier_active(name, active=True).name}.")


@suppliers_cli.command("deactivate")
@click.argument("name")
def deactivate_supplier(name: str) -> None:
    """Hide a supplier's frames on all tablets. Its catalog is kept."""
    click.echo(f"Deactivated {suppliers.set_supplier_active(name, active=False).name}.")


@catalog_cli.command("reserialize")
def reserialize_frames() -> None:
    """Rebuild the stored JSON of all frames. Run it after a change to the frame schema."""
    frame_count = 0
    with write_catalog() as writer:
        for supplier_id in db.session.scalars(select(Supplier.id)).all():
            frames = list(load_frame_records(list_frame_ids(supplier_id)).values())
            writer.save_frames(frames)
            frame_count += len(frames)
    click.echo(f"Reserialized {frame_count} frames.")
