import json

import pytest

from dev.settings import SERVER_DIRECTORY
from relay.sync.versions import get_version_key

CASES = json.loads((SERVER_DIRECTORY.parent / "fixtures/sync/versions.json").read_text())


def find_winner(left, right):
    if get_version_key(left) == get_version_key(right):
        return "tie"
    return "left" if get_version_key(left) > get_version_key(right) else "right"


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_orders_versions_like_the_app(case):
    assert find_winner(case["left"], case["right"]) == case["winner"]
