"""Earth-centred, Earth-fixed (ECEF) coordinates on the WGS84 ellipsoid.

Euclidean distance in this frame is within 0.01% of the geodesic distance up to 300 km,
and needs no special case at the antimeridian or the poles.
"""

import numpy as np
from numpy.typing import ArrayLike, NDArray

SEMI_MAJOR_AXIS_METERS = 6_378_137.0
ECCENTRICITY_SQUARED = 6.69437999014e-3


def convert_to_ecef(lat: ArrayLike, lng: ArrayLike) -> NDArray[np.float64]:
    """Return x, y and z in metres along the last axis, for `lat` and `lng` in degrees."""
    lat_radians, lng_radians = np.radians(lat), np.radians(lng)
    sin_lat = np.sin(lat_radians)
    normal_radius = SEMI_MAJOR_AXIS_METERS / np.sqrt(1 - ECCENTRICITY_SQUARED * sin_lat**2)
    axis_distance = normal_radius * np.cos(lat_radians)
    x = axis_distance * np.cos(lng_radians)
    y = axis_distance * np.sin(lng_radians)
    z = normal_radius * (1 - ECCENTRICITY_SQUARED) * sin_lat
    # Column-major order makes the per-axis arithmetic of callers several times faster.
    return np.array([x, y, z]).T


def format_cube(point: NDArray[np.float64]) -> str:
    """Return an ECEF `point` as a literal of PostgreSQL's `cube` type."""
    return "({:.1f},{:.1f},{:.1f})".format(*point.tolist())
