"""The mails that riders receive."""

from urllib.parse import urlencode
from zoneinfo import ZoneInfo

from sidestand.gateways.mail import Mail
from sidestand.models.alarm import Alarm, AlarmType
from sidestand.services.email_codes import CODE_LIFETIME_MINUTES

ALARM_TITLES = {
    AlarmType.VIBRATION: "Vibration",
    AlarmType.WIRE_CUT: "Wire cut",
    AlarmType.OFFLINE: "Offline",
    AlarmType.LOW_VOLTAGE: "Low voltage",
}


def build_confirmation_mail(recipient: str, code: str) -> Mail:
    body = (
        f"Enter this code in the Sidestand app to confirm your e-mail address:\n\n{code}\n\n"
        f"It works for {CODE_LIFETIME_MINUTES} minutes. "
        "If you did not ask for it, you can ignore this e-mail.\n"
    )
    return Mail(recipient, "Confirm your e-mail address for Sidestand", body)


def build_password_reset_mail(recipient: str, code: str) -> Mail:
    body = (
        f"Enter this code in the Sidestand app to choose a new password:\n\n{code}\n\n"
        f"It works for {CODE_LIFETIME_MINUTES} minutes. Never share it with anyone. "
        "If you did not ask for it, ignore this e-mail and your password stays the same.\n"
    )
    return Mail(recipient, "Reset your Sidestand password", body)


def build_alarm_mail(
    recipient: str, nickname: str, alarm: Alarm, alarm_count: int, time_zone: ZoneInfo
) -> Mail:
    """Describe `alarm`, the newest of `alarm_count` unread alarms of its type."""
    title = ALARM_TITLES[alarm.type]
    local_time = alarm.ts.astimezone(time_zone)
    lines = [
        f"{nickname} raised an alarm that you have not opened yet.",
        "",
        f"Alarm: {title}",
        f"Time: {local_time:%H:%M:%S on %A} {local_time.day} {local_time:%B %Y} ({time_zone})",
        *describe_location(alarm),
        "",
    ]
    if alarm_count > 1:
        lines += [f"This is the latest of {alarm_count} new alarms of this kind.", ""]
    lines += [
        "Open Sidestand to see where your motorcycle is now.",
        "You can choose which alarms you get in Device Settings.\n",
    ]
    return Mail(recipient, f"{title} alarm: {nickname}", "\n".join(lines), message_id=alarm.id)


def describe_location(alarm: Alarm) -> list[str]:
    if alarm.lat is None or alarm.lng is None:
        return ["Location: the tracker has not reported one"]
    lat, lng = f"{alarm.lat:.5f}", f"{alarm.lng:.5f}"
    label = "Last known location" if alarm.is_last_known_position else "Location"
    return [
        f"{label}: {alarm.address or f'{lat}, {lng}'}",
        f"Map: https://www.openstreetmap.org/?{urlencode({'mlat': lat, 'mlon': lng, 'zoom': 17})}",
    ]
