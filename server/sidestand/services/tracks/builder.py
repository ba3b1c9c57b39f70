"""Runs the steps from raw fixes to the response."""

import numpy as np

from sidestand.schemas.track import Track, TrackSegment
from sidestand.services.tracks.fixes import Fixes, Floats
from sidestand.services.tracks.outliers import remove_outliers
from sidestand.services.tracks.segments import find_segments
from sidestand.services.tracks.simplification import simplify_segments
from sidestand.services.tracks.speeds import fill_speeds
from sidestand.services.tracks.spikes import remove_spikes
from sidestand.services.tracks.thinning import thin_slow_fixes

COORDINATE_DECIMALS = 6


def build_track(rows: Floats) -> Track:
    """Return the track of (epoch_seconds, lat, lng, speed_kmh) `rows`, given in any order."""
    fixes = remove_spikes(remove_outliers(Fixes.from_rows(rows)))
    cleaned_segments = [fill_speeds(thin_slow_fixes(segment)) for segment in find_segments(fixes)]
    simplified_segments = simplify_segments(cleaned_segments)
    segments = list(map(build_segment, cleaned_segments, simplified_segments))
    return Track(
        segments=segments,
        distance_meters=sum(segment.distance_meters for segment in segments),
        duration_seconds=sum(segment.duration_seconds for segment in segments),
        top_speed_kmh=max((segment.top_speed_kmh for segment in segments), default=0),
    )


def build_segment(cleaned: Fixes, simplified: Fixes) -> TrackSegment:
    """Take the totals from the `cleaned` fixes and the points from the `simplified` ones."""
    rows = np.column_stack(
        [
            simplified.epoch_seconds,
            simplified.lat.round(COORDINATE_DECIMALS),
            simplified.lng.round(COORDINATE_DECIMALS),
            simplified.speed_kmh.round(1),
        ]
    )
    points = [
        {"ts": ts, "lat": lat, "lng": lng, "speedKmh": speed_kmh}
        for ts, lat, lng, speed_kmh in zip(*rows.T.tolist(), strict=True)
    ]
    return TrackSegment(
        points=points,
        distance_meters=round(cleaned.odometer_meters[-1]),
        duration_seconds=round(cleaned.epoch_seconds[-1] - cleaned.epoch_seconds[0]),
        top_speed_kmh=round(float(cleaned.speed_kmh.max()), 1),
    )
