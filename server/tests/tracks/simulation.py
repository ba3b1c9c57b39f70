"""Simulated recordings, as (epoch_seconds, lat, lng, speed_kmh) rows."""

import numpy as np
from geographiclib.geodesic import Geodesic

from tests.support.clock import NOW

START_SECONDS = NOW.timestamp() - 7 * 86_400
ORIGIN_LAT, ORIGIN_LNG = 48.1, 11.5
METERS_PER_DEGREE = 1000 * np.array(
    [
        Geodesic.WGS84.Inverse(ORIGIN_LAT, ORIGIN_LNG, ORIGIN_LAT + 0.001, ORIGIN_LNG)["s12"],
        Geodesic.WGS84.Inverse(ORIGIN_LAT, ORIGIN_LNG, ORIGIN_LAT, ORIGIN_LNG + 0.001)["s12"],
    ]
)


class Recording:
    """Builds a recording leg by leg. Positions are (north, east) metres from the origin."""

    def __init__(self, interval_seconds=10, seed=0):
        self.interval_seconds = interval_seconds
        self.random = np.random.default_rng(seed)
        self.seconds = START_SECONDS
        self.position = np.zeros(2)
        self.legs = []

    @property
    def rows(self):
        return np.concatenate(self.legs)

    def move(self, meters, kmh=40, bearing=0, reported_kmh=None, noise_meters=0):
        """Travel in a straight line, with a fix at both ends."""
        step_count = max(round(meters / (kmh / 3.6) / self.interval_seconds), 1)
        direction = np.array([np.cos(np.radians(bearing)), np.sin(np.radians(bearing))])
        offsets = np.linspace(0, meters, step_count + 1)[:, np.newaxis] * direction
        noise = self.random.normal(0, noise_meters, offsets.shape)
        self.add_leg(offsets + noise, kmh if reported_kmh is None else reported_kmh)
        self.position = self.position + offsets[-1]
        return self

    def park(self, minutes, drift_meters=0, correlation_seconds=120):
        """Stand still while the fixes wander within `drift_meters`, with isolated false speeds."""
        fix_count = max(round(minutes * 60 / self.interval_seconds), 1)
        autocorrelation = np.exp(-self.interval_seconds / correlation_seconds)
        innovations = self.random.normal(0, drift_meters * 0.4, (fix_count, 2))
        offsets, offset = np.zeros((fix_count, 2)), np.zeros(2)
        for index, innovation in enumerate(innovations * np.sqrt(1 - autocorrelation**2)):
            offset = offset * autocorrelation + innovation
            offset *= min(drift_meters / (np.hypot(*offset) + 1e-9), 1)
            offsets[index] = offset
        has_false_speed = (self.random.random(fix_count) < 0.05) & (drift_meters > 0)
        self.add_leg(offsets, has_false_speed * self.random.uniform(5, 15, fix_count))
        return self

    def add_gap(self, minutes, north_meters=0):
        """Stay silent, and resume `north_meters` further north."""
        self.seconds += minutes * 60 - self.interval_seconds
        self.position = self.position + np.array([north_meters, 0])
        return self

    def add_leg(self, offsets, speed_kmh):
        seconds = self.seconds + np.arange(len(offsets)) * self.interval_seconds
        coordinates = [ORIGIN_LAT, ORIGIN_LNG] + (self.position + offsets) / METERS_PER_DEGREE
        speeds = np.broadcast_to(speed_kmh, len(offsets))
        self.legs.append(np.column_stack([seconds, coordinates, speeds]))
        self.seconds = seconds[-1] + self.interval_seconds


def build_rows(coordinates, interval_seconds=10, speed_kmh=40):
    """Return one row for each (lat, lng) pair in `coordinates`."""
    seconds = START_SECONDS + np.arange(len(coordinates)) * interval_seconds
    return np.column_stack([seconds, coordinates, np.full(len(coordinates), speed_kmh)])


def build_winding_week():
    """Return 7 days of fixes, 10 s and 100 m apart, on a winding road around the origin."""
    indices = np.arange(60_480)
    bearings = indices / 100 + np.sin(indices / 3) + np.sin(indices / 7.3)
    offsets = np.cumsum(100 * np.column_stack([np.cos(bearings), np.sin(bearings)]), axis=0)
    return build_rows([ORIGIN_LAT, ORIGIN_LNG] + offsets / METERS_PER_DEGREE, speed_kmh=36)


def remove_speeds(rows):
    return np.column_stack([rows[:, :3], np.full(len(rows), np.nan)])
