"""Ingest traffic. A record kind is both a path under /platform and a table."""

from datetime import timedelta

from tests.faults.waiting import wait_until

RECORD_KINDS = ("positions", "alarms")
IMEIS = [f"99000000001{index:04d}" for index in range(10)]


def bind_devices(rider, platform, **tracker_fields):
    for imei in IMEIS:
        platform.provision_tracker(imei, **tracker_fields)
        rider.bind_device(imei, nickname=imei).raise_for_status()
    rider.register_push()


def build_batch(platform, kind, ts, imeis=IMEIS):
    build_record = platform.build_position if kind == "positions" else platform.build_alarm
    return [build_record(imei=imei, ts=ts) for imei in imeis]


def build_batches(platform, kind, batch_count, imeis=IMEIS):
    """Build batches of one record for each device, at distinct times just before now."""
    now = platform.clock()
    times = [now - timedelta(milliseconds=age) for age in range(batch_count, 0, -1)]
    return [build_batch(platform, kind, ts, imeis) for ts in times]


def post_batch(platform, kind, batch):
    return platform.post(f"/platform/{kind}", json=batch)


def post_until_stored(platform, kind, batch):
    """Repeat the request after each 503, as the tracker platform does, and return the result."""

    def attempt_post():
        response = post_batch(platform, kind, batch)
        return response.status_code != 503 and response.raise_for_status().json()

    return wait_until(attempt_post, f"the server stores the {kind}")
