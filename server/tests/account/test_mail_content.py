import pytest

from tests.account.calls import EMAIL, request_confirmation
from tests.support.clients import IMEI, get_error, sign_up
from tests.support.clock import get_time_ago


@pytest.fixture
def receive_mail(confirmed_owner, run_mail_job_after, smtp_server):
    def receive():
        run_mail_job_after(seconds=60)
        [mail] = smtp_server.mails
        return mail

    return receive


def test_mail_has_the_type_local_time_address_and_map_link(confirmed_owner, platform, receive_mail):
    platform.send_alarm()

    lines = receive_mail().get_content().splitlines()

    assert lines[2:6] == [
        "Alarm: Wire cut",
        "Time: 13:05:00 on Sunday 10 January 2027 (Europe/Berlin)",
        f"Location: {confirmed_owner.list_alarms()[0]['address']}",
        "Map: https://www.openstreetmap.org/?mlat=48.10000&mlon=11.50000&zoom=17",
    ]


def test_location_without_an_address_is_given_as_coordinates(platform, receive_mail):
    platform.send_alarm(lat=-48.5, lng=-123.25)

    assert "Location: -48.50000, -123.25000" in receive_mail().get_content()


def test_last_known_location_is_labelled(platform, receive_mail):
    platform.send_position()
    platform.send_alarm(lat=None, lng=None)

    assert "Last known location: " in receive_mail().get_content()


def test_alarm_without_a_position_says_so(platform, receive_mail):
    platform.send_alarm(lat=None, lng=None)

    assert "Location: the tracker has not reported one\n\n" in receive_mail().get_content()


def test_one_mail_describes_the_latest_of_several_alarms(platform, receive_mail):
    platform.post_alarms([platform.build_alarm(ts=get_time_ago(seconds=age)) for age in (9, 1, 5)])

    body = receive_mail().get_content()

    assert "Time: 13:04:59" in body
    assert "the latest of 3 new alarms" in body


@pytest.mark.parametrize("nickname", ["=?utf-8?q?=0ABcc:x?=", "Möp 🏍 <b>&", "{0} %s"])
def test_nickname_stays_text_in_the_subject(
    confirmed_owner, platform, receive_mail, smtp_server, nickname
):
    confirmed_owner.patch(f"/devices/{IMEI}", json={"nickname": nickname}).raise_for_status()
    platform.send_alarm()

    assert receive_mail()["Subject"] == f"Wire cut alarm: {nickname}"
    assert smtp_server.recipients == [EMAIL]


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("o'neil+bike@example.com", "o'neil+bike@example.com"),
        ("rider@münchen.example.com", "rider@xn--mnchen-3ya.example.com"),
        ("jörg@example.com", "jörg@example.com"),
    ],
)
def test_unusual_address_receives_its_mail(client, smtp_server, email, expected_recipient):
    request_confirmation(sign_up(client, email))

    assert smtp_server.recipients == [expected_recipient]
    assert smtp_server.mails[0]["To"].addresses[0].domain.endswith("example.com")


class TestSmtpPassword:
    @pytest.fixture
    def settings_overrides(self, settings_overrides, smtp_server):
        return settings_overrides | {"smtp_url": f"smtp://user:secret@127.0.0.1:{smtp_server.port}"}

    def test_password_is_not_sent_without_tls(self, rider, caplog):
        assert get_error(request_confirmation(rider)) == (503, "mail_unavailable")
        assert "STARTTLS" in caplog.text
