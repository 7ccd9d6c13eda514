"""The designed part of the region. Positions are meters east and north of ORIGIN.

Anything in a valley is placed by its station, the distance upstream from the valley's mouth, and
its offset, the distance to the left of the valley's axis when facing upstream.
"""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike
from scipy.interpolate import CubicSpline

from kufe_server.importer.geodesy import FloatArray

ORIGIN = (11.38, 47.16)
HALF_SIZE_M = 11_000
SEED = 7
LEFT, RIGHT = 1, -1


@dataclass(frozen=True)
class Valley:
    river_name: str
    control_points_km: tuple[tuple[float, float], ...]
    mouth_altitude_m: float
    head_altitude_m: float
    half_width_m: float

    @cached_property
    def axis(self) -> CubicSpline:
        points = np.array(self.control_points_km) * 1000
        stations = np.append(0, np.cumsum(np.linalg.norm(np.diff(points, axis=0), axis=1)))
        return CubicSpline(stations, points, bc_type="natural")

    @property
    def length_m(self) -> float:
        return float(self.axis.x[-1])

    def locate_points(self, station_m: ArrayLike, offset_m: ArrayLike) -> FloatArray:
        tangent = self.axis(station_m, 1)
        normal = tangent[..., ::-1] * (-1, 1) / np.linalg.norm(tangent, axis=-1, keepdims=True)
        return np.asarray(self.axis(station_m) + normal * np.asarray(offset_m)[..., np.newaxis])

    def get_floor_altitudes(self, station_m: FloatArray) -> FloatArray:
        rise_m = self.head_altitude_m - self.mouth_altitude_m
        return self.mouth_altitude_m + rise_m * (station_m / self.length_m) ** 1.5


@dataclass(frozen=True)
class Village:
    name: str
    place_class: str
    valley: Valley
    station_m: float
    radius_m: float


@dataclass(frozen=True)
class RunPlan:
    """`id` is the key of the run's entry in sample.toml."""

    id: str
    name: str
    valley: Valley
    station_m: float
    side: int
    length_m: float
    gradient: float
    hut_name: str
    lift_name: str | None = None


FIRNAU = Valley(
    "Firnauer Ache",
    ((11.2, 6), (7, 3.2), (3, 1.9), (0, 0), (-3, -1), (-7, -3.6), (-11.2, -4.6)),
    1040,
    1300,
    520,
)
ORLEN = Valley("Orlenbach", ((1, 0.6), (2, -2.8), (1, -5.8), (2, -8.4)), 1135, 1620, 300)
SEE = Valley("Seebach", ((-3, -1), (-4.2, 2.2), (-3.6, 5.2), (-5.6, 8.2)), 1190, 1560, 340)
OESCHEN = Valley("Öschenbach", ((7, 3.2), (8.2, -0.4), (7.4, -3.8), (8.4, -7)), 1065, 1600, 280)
ZIRM = Valley("Zirmbach", ((3.8, 2.2), (2.6, 5.4), (3.4, 8.6)), 1100, 1560, 280)
WEISS = Valley("Weißbach", ((-6.4, -3.2), (-5.2, -6), (-5.8, -8.6)), 1235, 1640, 200)
VALLEYS = (FIRNAU, ORLEN, SEE, OESCHEN, ZIRM, WEISS)

LAKE_NAME = "Grüner Firnsee"
LAKE_VALLEY = SEE
LAKE_STATIONS_M = (4900, 6300)

VILLAGES = (
    Village("Firnau", "town", FIRNAU, 12_900, 950),
    Village("Mühlwies", "village", FIRNAU, 7000, 600),
    Village("Ellbrunn", "village", FIRNAU, 2200, 520),
    Village("Hölzlach", "village", FIRNAU, 18_200, 520),
    Village("Weißenlehn", "village", FIRNAU, 22_600, 450),
    Village("St. Orlen", "village", ORLEN, 4900, 560),
    Village("Seebrück", "village", SEE, 4200, 480),
    Village("Grünöd", "village", OESCHEN, 5200, 480),
    Village("Oberzirm", "village", ZIRM, 3900, 480),
    Village("Achrain", "hamlet", FIRNAU, 9900, 220),
    Village("Vorderorlen", "hamlet", ORLEN, 2300, 200),
    Village("Hinterorlen", "hamlet", ORLEN, 7300, 180),
    Village("Klausegg", "hamlet", SEE, 1900, 200),
    Village("Öschen", "hamlet", OESCHEN, 2400, 200),
    Village("Lehnhöfe", "hamlet", WEISS, 2600, 160),
)

RUN_PLANS = (
    RunPlan("dachsgraben", "Dachsgraben", FIRNAU, 13_600, LEFT, 2600, 0.087, "Dachsalm"),
    RunPlan(
        "firnauer-alm",
        "Firnauer Alm",
        FIRNAU,
        12_500,
        RIGHT,
        5400,
        0.11,
        "Firnauer Alm",
        "Firnauer Almbahn",
    ),
    RunPlan("mondschein", "Mondscheinbahn", FIRNAU, 13_900, RIGHT, 1500, 0.09, "Mondscheinstube"),
    RunPlan("baerenleite", "Bärenleite", ORLEN, 4400, RIGHT, 3800, 0.128, "Bärenhütte"),
    RunPlan(
        "orlener-joch",
        "Orlener Joch",
        ORLEN,
        5100,
        LEFT,
        6200,
        0.125,
        "Jochhaus",
        "Orlener Jochbahn",
    ),
    RunPlan("ahornboeden", "Ahornböden", FIRNAU, 7300, LEFT, 3100, 0.108, "Ahornhütte"),
    RunPlan(
        "zirmkopf", "Großer Zirmkopf", ZIRM, 3600, RIGHT, 4700, 0.126, "Zirmhaus", "Zirmkopfbahn"
    ),
    RunPlan("zwergerlwiese", "Zwergerlwiese", ZIRM, 4200, LEFT, 900, 0.084, "Zwergerlstube"),
    RunPlan("oeschenalm", "Öschenalm", OESCHEN, 5400, RIGHT, 4200, 0.11, "Öschenalm"),
    RunPlan("seeblick", "Seeblick", SEE, 4600, RIGHT, 2900, 0.09, "Seeblickhütte"),
    RunPlan("weisslahn", "Weißlahn", FIRNAU, 22_700, RIGHT, 3500, 0.112, "Weißlahnalm"),
    RunPlan("laerchenwald", "Lärchenwald", FIRNAU, 18_000, LEFT, 3300, 0.104, "Lärchenhütte"),
    RunPlan(
        "sonnbuehel", "Sonnbühel", FIRNAU, 2400, RIGHT, 2300, 0.092, "Bühelalm", "Sonnbühellift"
    ),
)
