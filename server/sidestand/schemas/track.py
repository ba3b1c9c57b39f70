from datetime import datetime

from pydantic import with_config
from typing_extensions import TypedDict

from sidestand.schemas.base import ApiModel


# Thousands of dicts are validated several times faster than thousands of models.
@with_config(ApiModel.model_config)
class TrackPoint(TypedDict):
    ts: datetime
    lat: float
    lng: float
    speed_kmh: float


class TrackSegment(ApiModel):
    """One trip. A segment of one point is a position that the vehicle reached during a gap."""

    points: list[TrackPoint]
    distance_meters: float
    duration_seconds: float
    top_speed_kmh: float


class Track(ApiModel):
    """The movement in a time range. The totals sum the segments and never span a gap."""

    segments: list[TrackSegment]
    distance_meters: float
    duration_seconds: float
    top_speed_kmh: float
