import psycopg
import pytest
from sqlmodel import select

from sidestand.models.address import AddressPoint
from sidestand.services.address_import import import_addresses
from sidestand.services.osm_extract import AddressRow
from tests.addresses.features import build_house, build_street
from tests.support.databases import create_database

HOUSE = build_house(52, -0.76)
STREET_NODES = [(52, -0.76, {}), (52.0001, -0.76, {})]


def list_names(database):
    return sorted(database.exec(select(AddressPoint.name)))


@pytest.mark.parametrize("name", ["region.osm", "region.osm.pbf"])
def test_import_reports_what_it_loaded(write_extract, run_import, name):
    result = run_import(write_extract([*STREET_NODES, HOUSE], [build_street([1, 2])], name))

    assert "Imported houses: 1, streets: 1." in result.output


def test_repeated_import_adds_nothing(import_extract, database):
    import_extract([*STREET_NODES, HOUSE], [build_street([1, 2])])
    import_extract([*STREET_NODES, HOUSE], [build_street([1, 2])])

    assert list_names(database) == ["14 Market Street", "Mill Lane"]


def test_newer_extract_replaces_a_renamed_street(import_extract, database):
    import_extract(STREET_NODES, [build_street([1, 2])])
    import_extract(STREET_NODES, [build_street([1, 2], name="New Road")])

    assert list_names(database) == ["New Road"]


def test_second_region_keeps_the_first_even_with_the_same_ids(import_extract, database):
    import_extract([HOUSE])
    import_extract([build_house(43.7, 7.4, street="Rue Basse")])

    assert list_names(database) == ["14 Market Street", "14 Rue Basse"]


def test_replace_all_deletes_earlier_imports(import_extract, database):
    import_extract([HOUSE])
    import_extract([build_house(43.7, 7.4, street="Rue Basse")], options=["--replace-all"])

    assert list_names(database) == ["14 Rue Basse"]


def test_building_outline_is_one_house(import_extract, database):
    import_extract([*STREET_NODES, (52, -0.7601, {})], [([1, 2, 3, 1], HOUSE[2])])

    assert list_names(database) == ["14 Market Street"]


def test_street_cut_by_the_boundary_of_the_extract_is_imported(import_extract, database):
    import_extract(STREET_NODES, [build_street([1, 2, 99]), build_street([98, 99], "Outer Road")])

    assert list_names(database) == ["Mill Lane"]


def test_name_with_special_characters_is_stored_unchanged(import_extract, database):
    import_extract(STREET_NODES, [build_street([1, 2], name="Rue de l'Église\t\\N")])

    assert list_names(database) == ["Rue de l'Église\t\\N"]


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("truncated.osm", '<osm version="0.6"><node id="1" lat="52" lon="-0.76"><tag k='),
        ("empty.osm", '<osm version="0.6"></osm>'),
        ("location.osm", '<osm version="0.6"><node id="1" lat="north" lon="0"/></osm>'),
        ("id.osm", '<osm version="0.6"><node id="one" lat="52" lon="0"/></osm>'),
        ("corrupt.osm.pbf", "not a protocol buffer"),
        ("notes.txt", ""),
    ],
)
def test_unusable_file_is_named_and_keeps_the_old_data(
    import_extract, run_import, database, tmp_path, name, content
):
    import_extract([HOUSE])
    (tmp_path / name).write_text(content)

    result = run_import(tmp_path / name, "--replace-all")

    assert result.exit_code == 1
    assert f"Cannot import {tmp_path / name}" in result.stderr
    assert list_names(database) == ["14 Market Street"]


def test_interrupted_import_keeps_the_old_data(import_extract, database, database_url):
    def read_rows():
        yield AddressRow("n1", "house", "1 New Road", "(0,0,0)")
        raise InterruptedError

    import_extract([HOUSE])

    with psycopg.connect(database_url) as connection, pytest.raises(InterruptedError):
        import_addresses(connection, read_rows(), replace_all=True)

    assert list_names(database) == ["14 Market Street"]


def test_database_without_migrations_gets_an_instruction(write_extract, run_import):
    with create_database() as url:
        result = run_import(write_extract([HOUSE]), "--database-url", url)

    assert "alembic upgrade head" in result.stderr
