"""OpenStreetMap features for the `write_extract` fixture."""


def build_house(lat, lng, number="14", street="Market Street", city="Eastmoor"):
    tags = {"addr:housenumber": number, "addr:street": street, "addr:city": city}
    return lat, lng, {key: value for key, value in tags.items() if value}


def build_settlement(lat, lng, name, place="town"):
    return lat, lng, {"place": place, "name": name}


def build_street(node_ids, name="Mill Lane"):
    return node_ids, {"highway": "residential", "name": name}
