"""Streams the houses, streets and settlements of an OpenStreetMap extract."""

from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import numpy as np
import osmium
from numpy.typing import NDArray
from osmium.osm import Node, TagList, Way

from sidestand.services.ecef import convert_to_ecef, format_cube

STREET_POINT_SPACING_METERS = 25
SETTLEMENT_RADII_METERS = {"city": 15_000, "town": 4_000, "village": 2_000, "hamlet": 1_000}
UNBUILT_OR_NON_STREET_HIGHWAYS = {"proposed", "platform", "bus_stop", "elevator", "corridor"}


class AddressRow(NamedTuple):
    osm_id: str
    kind: str
    name: str
    location: str
    town: str | None = None
    radius_meters: int | None = None


def create_processor(path: Path) -> osmium.FileProcessor:
    """Return a reader whose filters drop most irrelevant objects before they reach Python."""
    return (
        osmium.FileProcessor(path, osmium.osm.NODE | osmium.osm.WAY)
        .with_filter(osmium.filter.KeyFilter("addr:housenumber", "name"))
        .with_filter(osmium.filter.KeyFilter("addr:housenumber", "highway", "place"))
    )


def count_features(path: Path) -> int:
    return sum(1 for _ in create_processor(path))


def read_features(path: Path) -> Iterator[list[AddressRow]]:
    """Yield the rows of each feature that `count_features` counts; a list may be empty."""
    with TemporaryDirectory() as index_directory:
        # The node locations of a large extract do not fit in memory.
        node_index = f"sparse_file_array,{Path(index_directory, 'nodes')}"
        for feature in create_processor(path).with_locations(node_index):
            if isinstance(feature, Node | Way):
                yield list(convert_feature(feature))


def convert_feature(feature: Node | Way) -> Iterator[AddressRow]:
    points = get_points(feature)
    if len(points) == 0:
        return
    tags = feature.tags
    osm_id = f"{feature.type_str()}{feature.id}"
    if house_name := get_house_name(tags):
        center = (points.min(axis=0) + points.max(axis=0)) / 2
        yield AddressRow(osm_id, "house", house_name, format_cube(center), tags.get("addr:city"))
    name = tags.get("name")
    if not name:
        return
    if isinstance(feature, Node):
        if radius := SETTLEMENT_RADII_METERS.get(tags.get("place") or ""):
            yield AddressRow(osm_id, "settlement", name, format_cube(points[0]), None, radius)
    elif "highway" in tags and tags["highway"] not in UNBUILT_OR_NON_STREET_HIGHWAYS:
        for point in resample_line(points):
            yield AddressRow(osm_id, "street", name, format_cube(point))


def get_points(feature: Node | Way) -> NDArray[np.float64]:
    """Return the feature's ECEF points, without the nodes that the extract's boundary cut off."""
    nodes = [feature] if isinstance(feature, Node) else feature.nodes
    locations = [node.location for node in nodes if node.location.valid()]
    return convert_to_ecef(
        [location.lat for location in locations], [location.lon for location in locations]
    )


def get_house_name(tags: TagList) -> str | None:
    number = tags.get("addr:housenumber")
    street = tags.get("addr:street") or tags.get("addr:place")
    return f"{number} {street}" if number and street else None


def resample_line(points: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return evenly spaced points, so that a straight street with distant nodes is found too."""
    offsets = np.append(0, np.linalg.norm(np.diff(points, axis=0), axis=1).cumsum())
    interval_count = int(offsets[-1] // STREET_POINT_SPACING_METERS) + 1
    sample_offsets = (np.arange(interval_count) + 0.5) * offsets[-1] / interval_count
    return np.column_stack([np.interp(sample_offsets, offsets, axis) for axis in points.T])
