"""The `sidestand` command."""

import json
from itertools import chain
from pathlib import Path
from typing import Annotated, NoReturn

import osmium
import psycopg
import typer

from sidestand.services.address_import import import_addresses
from sidestand.services.osm_extract import count_features, read_features

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

app = typer.Typer(help="Administer a Sidestand server.", no_args_is_help=True)


@app.command("import-addresses")
def import_address_file(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="An .osm.pbf or .osm file.")
    ],
    database_url: Annotated[str, typer.Option(envvar="DATABASE_URL", help="PostgreSQL address.")],
    *,
    replace_all: Annotated[
        bool, typer.Option("--replace-all", help="Also delete all earlier imports.")
    ] = False,
) -> None:
    """Load the house numbers, streets and settlements of an OpenStreetMap extract."""
    try:
        with (
            psycopg.connect(database_url) as connection,
            typer.progressbar(
                read_features(file), length=count_features(file), label=f"Importing {file.name}"
            ) as features,
        ):
            rows = chain.from_iterable(features)
            object_counts = import_addresses(connection, rows, replace_all=replace_all)
    except psycopg.errors.UndefinedTable:
        exit_with_error("The address tables are missing. Run `alembic upgrade head` first.")
    except psycopg.Error as error:
        exit_with_error(f"Database error; nothing was imported: {error}")
    # osmium reports an unknown format and corrupt content as one of these.
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        exit_with_error(f"Cannot import {file}: {error}")
    summary = ", ".join(f"{kind}s: {count:,}" for kind, count in sorted(object_counts.items()))
    typer.echo(f"Imported {summary}. Data © OpenStreetMap contributors, ODbL 1.0.")


@app.command("export-openapi")
def export_openapi() -> None:
    """Write the API's OpenAPI document to openapi.json."""
    # Imported here so that an address import does not load the web application.
    from sidestand.main import build_openapi_document

    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
    typer.echo(f"Wrote {OPENAPI_PATH}")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
