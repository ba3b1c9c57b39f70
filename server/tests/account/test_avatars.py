import re
from functools import partial
from io import BytesIO

import pytest
from PIL import Image

from tests.account.calls import encode_image, list_avatar_urls, upload_avatar
from tests.support.clients import IMEI, get_error
from tests.support.concurrency import run_concurrently

MAX_IMAGE_BYTES = 10 * 1024 * 1024


def test_upload_without_imei_sets_the_avatar_of_the_account(owner):
    avatar_url = upload_avatar(owner).json()["avatarUrl"]

    assert owner.get_json("/account")["avatarUrl"] == avatar_url
    assert owner.get_device()["avatarUrl"] is None


def test_upload_with_imei_sets_the_avatar_of_the_device(owner):
    avatar_url = upload_avatar(owner, imei=IMEI).json()["avatarUrl"]

    assert owner.get_device()["avatarUrl"] == avatar_url
    assert owner.get_json("/account")["avatarUrl"] is None


def test_device_avatar_signals_the_phones(owner):
    with owner.open_socket() as socket:
        upload_avatar(owner, imei=IMEI)

        assert socket.receive_json() == {"type": "devicesChanged"}


def test_avatar_is_served_without_a_token_under_a_random_name(client, rider):
    avatar_url = upload_avatar(rider).json()["avatarUrl"]

    response = client.get(avatar_url)

    assert re.fullmatch(r"/avatars/[0-9a-f]{32}\.jpg", avatar_url)
    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == (512, 512)


@pytest.mark.parametrize("name", ["0" * 32 + ".jpg", "notes.txt", "%2E%2E", "%00"])
def test_other_names_are_not_found(client, rider, settings, name):
    upload_avatar(rider)
    (settings.upload_directory / "notes.txt").write_text("private")

    assert get_error(client.get(f"/avatars/{name}")) == (404, "not_found")


@pytest.mark.parametrize("fields", [{}, {"imei": IMEI}])
def test_concurrent_replacements_leave_only_the_current_file(owner, settings, fields):
    upload_avatar(owner, **fields)

    run_concurrently(*[partial(upload_avatar, owner, **fields)] * 3)

    current_url = owner.get_json("/account")["avatarUrl"] or owner.get_device()["avatarUrl"]
    assert list_avatar_urls(settings) == {current_url}


def test_device_of_another_account_is_refused_and_no_file_stays(owner, other_rider, settings):
    assert get_error(upload_avatar(other_rider, imei=IMEI)) == (404, "device_not_found")
    assert list_avatar_urls(settings) == set()


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"not an image", (422, "invalid_image"), id="text"),
        pytest.param(bytes(MAX_IMAGE_BYTES + 1), (413, "image_too_large"), id="over-10-mb"),
    ],
)
def test_refused_upload_keeps_the_previous_avatar(rider, settings, content, expected_error):
    avatar_url = upload_avatar(rider).json()["avatarUrl"]

    assert get_error(upload_avatar(rider, content)) == expected_error
    assert list_avatar_urls(settings) == {avatar_url}


def test_image_of_exactly_10_mb_is_accepted(rider):
    assert upload_avatar(rider, encode_image().ljust(MAX_IMAGE_BYTES, b"\0")).status_code == 200


@pytest.mark.parametrize(
    ("caller", "path"),
    [("owner", f"/devices/{IMEI}"), ("platform", f"/platform/devices/{IMEI}/binding")],
)
def test_unbinding_deletes_the_file_of_the_device(owner, settings, request, caller, path):
    user_avatar_url = upload_avatar(owner).json()["avatarUrl"]
    upload_avatar(owner, imei=IMEI)

    request.getfixturevalue(caller).delete(path).raise_for_status()

    assert list_avatar_urls(settings) == {user_avatar_url}
