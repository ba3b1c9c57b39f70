import osmium
import pytest
from osmium.osm.mutable import Node, Way
from typer.testing import CliRunner

from sidestand.cli import app


@pytest.fixture
def write_extract(tmp_path):
    """Write (lat, lng, tags) nodes, numbered from 1, and (node IDs, tags) ways to a file."""

    def write(nodes, ways=(), name="region.osm.pbf"):
        path = tmp_path / name
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for node_id, (lat, lng, tags) in enumerate(nodes, start=1):
                writer.add_node(Node(id=node_id, location=(lng, lat), tags=tags))
            for way_id, (node_ids, tags) in enumerate(ways, start=1):
                writer.add_way(Way(id=way_id, nodes=node_ids, tags=tags))
        return path

    return write


@pytest.fixture
def run_import(database_url):
    def run(path, *options):
        arguments = ["import-addresses", str(path), *options]
        return CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})

    return run


@pytest.fixture
def import_extract(write_extract, run_import):
    def import_features(nodes, ways=(), options=()):
        result = run_import(write_extract(nodes, ways), *options)
        assert result.exit_code == 0, result.output

    return import_features
