"""`flask catalog import`."""

from pathlib import Path
from typing import Any

import click
from flask.cli import with_appcontext

from panto.catalog.importer.currencies import match_currencies
from panto.catalog.importer.options import ImportOptions
from panto.catalog.importer.pipeline import import_catalog
from panto.catalog.importer.prices import DECIMAL_SEPARATORS
from panto.catalog.suppliers import get_supplier
from panto.cli import OperatorError


def parse_currency_option(
    _context: click.Context, _parameter: click.Parameter, text: str | None
) -> str | None:
    if text is None:
        return None
    if match_currencies(text) != {text.upper()}:
        raise click.BadParameter(f"{text!r} is not an ISO 4217 currency code, such as EUR.")
    return text.upper()


@click.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--supplier", "supplier_name", required=True, help="An existing supplier's name.")
@click.option(
    "--currency", callback=parse_currency_option, help="ISO 4217 code for rows that state none."
)
@click.option(
    "--decimal-separator",
    type=click.Choice(DECIMAL_SEPARATORS),
    help="The decimal separator of ambiguous prices such as 1.234.",
)
@click.option("--sheet", "sheet_names", multiple=True, help="A sheet to import. Repeatable.")
@click.option(
    "--allow-removals", is_flag=True, help="Allow removing over half of the frames or colours."
)
@click.option("--dry-run", is_flag=True, help="Validate and print the summary, but save nothing.")
@with_appcontext
def import_file(file: Path, supplier_name: str, **option_values: Any) -> None:
    """Replace a supplier's catalog with a CSV or XLSX file."""
    options = ImportOptions(**option_values)
    supplier = get_supplier(supplier_name)
    try:
        summary = import_catalog(file, supplier.id, options)
    except OSError as error:
        raise OperatorError(f"Nothing was imported. {error}") from error
    outcome = "Dry run, nothing saved" if options.dry_run else "Imported"
    click.echo(f"{outcome}: {file.name} for {supplier.name}.")
    click.echo("\n".join(summary.format_lines()))
