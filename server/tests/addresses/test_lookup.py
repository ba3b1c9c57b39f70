import pytest

from sidestand.services.addresses import find_addresses
from tests.addresses.features import build_house, build_settlement, build_street

pytestmark = pytest.mark.anyio

# No GeoNames town is within 50 km of this position in the South Atlantic.
LAT, LNG = -30, -20
DEGREES_PER_METER = 1 / 110_850
STREET_NODES = [(LAT, LNG - 0.01, {}), (LAT, LNG + 0.01, {})]


@pytest.mark.parametrize(
    ("distance_meters", "expected_address"),
    [
        (45, "14 Market Street, Eastmoor"),
        (55, "Mill Lane, Westmoor"),
        (145, "Mill Lane, Westmoor"),
        (155, None),
    ],
)
async def test_address_is_the_most_precise_one_in_range(
    session, import_extract, distance_meters, expected_address
):
    nodes = [*STREET_NODES, build_house(LAT, LNG), build_settlement(LAT + 0.01, LNG, "Westmoor")]
    import_extract(nodes, [build_street([1, 2])])

    addresses = await find_addresses(session, [(LAT + distance_meters * DEGREES_PER_METER, LNG)])

    assert addresses == [expected_address]


async def test_nearest_house_is_chosen_by_metres_not_degrees(session, import_extract):
    import_extract([build_house(60.0003, 25, number="1"), build_house(60, 25.0004, number="2")])

    assert await find_addresses(session, [(60, 25)]) == ["2 Market Street, Eastmoor"]


async def test_house_across_the_antimeridian_is_found(session, import_extract):
    import_extract([build_house(-16.8, 179.9999)])

    assert await find_addresses(session, [(-16.8, -179.9999)]) == ["14 Market Street, Eastmoor"]


async def test_edge_of_a_city_is_not_named_after_a_nearer_village(session, import_extract):
    city = build_settlement(LAT + 0.05, LNG, "Northbury", place="city")
    village = build_settlement(LAT - 0.03, LNG, "Little Ash", place="village")
    import_extract([build_house(LAT, LNG, city=None), city, village])

    assert await find_addresses(session, [(LAT, LNG)]) == ["14 Market Street, Northbury"]


async def test_town_comes_from_geonames_if_the_extract_names_none(session, import_extract):
    import_extract([build_house(64.1355, -21.8954, city=None)])

    assert await find_addresses(session, [(64.1355, -21.8954)]) == ["14 Market Street, Reykjavík"]


async def test_street_far_from_any_town_has_its_name_alone(session, import_extract):
    import_extract(STREET_NODES, [build_street([1, 2])])

    assert await find_addresses(session, [(LAT, LNG)]) == ["Mill Lane"]


async def test_positions_without_an_extract_get_the_nearest_town_in_order(session):
    addresses = await find_addresses(session, [(LAT, LNG), (64.1355, -21.8954), (LAT, LNG)])

    assert addresses == [None, "Near Reykjavík (64.13550, -21.89540)", None]


async def test_no_coordinates_give_no_addresses(session):
    assert await find_addresses(session, []) == []
