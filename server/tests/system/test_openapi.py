import json

from sidestand.cli import OPENAPI_PATH
from sidestand.main import build_openapi_document


def test_committed_openapi_file_is_current():
    message = "openapi.json is stale: run `npm run generate:api`"

    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document(), message
