import pytest

from sidestand.errors import ApiError, ErrorCode
from sidestand.services.identifiers import normalize_identifier


@pytest.mark.parametrize(
    ("typed", "phone_region", "expected"),
    [
        (" Rider@Example.COM\n", None, "rider@example.com"),
        ("rider\uff20example.com", None, "rider@example.com"),
        ("rider@example.com", "419", "rider@example.com"),
        ("+49 151 23456789", None, "+4915123456789"),
        ("+49 (0)151 23456789", "US", "+4915123456789"),
        ("0049 151 23456789", "DE", "+4915123456789"),
        ("0151/23456789", "de", "+4915123456789"),
        ("(202) 555-0143", "US", "+12025550143"),
        ("\u202a+49\u00a0151\u00a023456789\u202c", None, "+4915123456789"),
    ],
)
def test_identifier_is_normalized(typed, phone_region, expected):
    assert normalize_identifier(typed, phone_region) == expected


@pytest.mark.parametrize(
    ("typed", "phone_region"),
    [
        ("", None),
        ("rider", "DE"),
        ("rider@", None),
        ("rider@example", None),
        ("a\x00b@example.com", None),
        ("015123456789", None),
        ("015123456789", "ZZ"),
        ("555-0143", "US"),
    ],
)
def test_unusable_identifier_is_refused(typed, phone_region):
    with pytest.raises(ApiError) as raised:
        normalize_identifier(typed, phone_region)

    assert raised.value.code is ErrorCode.INVALID_IDENTIFIER
