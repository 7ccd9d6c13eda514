"""The region manifest: data files, property mapping and the curator's choices."""

import re
import tomllib
import unicodedata
from pathlib import Path
from typing import Annotated, Generic, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
    field_validator,
)

from kufe_server.importer.errors import RegionError
from kufe_server.importer.geodesy import Bounds
from kufe_server.models.run import AscentType, Difficulty, SledType

MAX_MERCATOR_LAT = 85
# An import holds all tiles in memory.
MAX_AREA_SQUARE_DEGREES = 16
MINUTES_PER_DAY = 1440
# NUL, and the lone surrogate that remains when an export truncates an emoji.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\0\ud800-\udfff]")

Value = TypeVar("Value")


def normalize_text(text: str) -> str:
    """Trim `text`, compose its accents, and remove what PostgreSQL cannot store."""
    return UNSTORABLE_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text)).strip()


Text = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1), AfterValidator(normalize_text)
]
LanguageCode = Annotated[str, StringConstraints(pattern=r"^[a-z]{2,3}$")]


class Section(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, coerce_numbers_to_str=True)


class RegionSection(Section):
    id: str = Field(pattern=r"^[a-z0-9-]+$")
    name: Text
    bounds: Bounds
    attribution: list[Text]
    is_sample: bool = False

    @field_validator("bounds")
    @classmethod
    def validate_bounds(cls, bounds: Bounds) -> Bounds:
        is_lon_valid = -180 <= bounds.west < bounds.east <= 180
        is_lat_valid = -MAX_MERCATOR_LAT <= bounds.south < bounds.north <= MAX_MERCATOR_LAT
        if not (is_lon_valid and is_lat_valid):
            raise ValueError("expected [west, south, east, north] in degrees")
        if (bounds.east - bounds.west) * (bounds.north - bounds.south) > MAX_AREA_SQUARE_DEGREES:
            raise ValueError(f"a region covers at most {MAX_AREA_SQUARE_DEGREES} square degrees")
        return bounds


class DataFile(Section):
    path: Path
    source: Text


class DataFiles(Section):
    runs: DataFile
    elevation: DataFile
    base_map: DataFile


class PropertyMapping(Section, Generic[Value]):
    property: str
    values: dict[Text, Value | Literal["unknown"]]


class PropertyMappings(Section):
    id: str
    name: str
    updated_at: str | None = None
    difficulty: PropertyMapping[Difficulty] | None = None
    ascent_type: PropertyMapping[AscentType] | None = None
    is_floodlit: PropertyMapping[bool] | None = None
    has_separate_ascent_path: PropertyMapping[bool] | None = None


class Defaults(Section):
    sleds: list[SledType] = []


class Exclusion(Section):
    property: str
    values: list[Text]
    reason: Text


class Trailhead(Section):
    lat: float
    lon: float


class Photo(Section):
    path: Path
    credit: Text


class CuratedRun(Section):
    name: Text | None = None
    place: Text | None = None
    region: Text | None = None
    difficulty: Difficulty | None = None
    ascent_type: AscentType | None = None
    sleds: list[SledType] | None = None
    duration_min: int | None = Field(default=None, gt=0, le=MINUTES_PER_DAY)
    is_floodlit: bool | None = None
    has_separate_ascent_path: bool | None = None
    start: Trailhead | None = None
    description: Text = ""
    description_translations: dict[LanguageCode, Text] = {}
    photos: list[Photo] = []


class Manifest(Section):
    region: RegionSection
    files: DataFiles
    properties: PropertyMappings
    defaults: Defaults = Defaults()
    exclusions: list[Exclusion] = []
    runs: dict[str, CuratedRun] = {}


def load_manifest(path: Path) -> Manifest:
    try:
        return Manifest.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except OSError as error:
        raise RegionError(f"{path}: {error.strerror}") from error
    except UnicodeDecodeError as error:
        raise RegionError(f"{path}: not UTF-8, which TOML requires ({error})") from error
    except tomllib.TOMLDecodeError as error:
        raise RegionError(f"{path}: invalid TOML ({error})") from error
    except ValidationError as error:
        faults = (
            f"{path}: field {'.'.join(map(str, fault['loc']))}: {fault['msg']}"
            for fault in error.errors()
        )
        raise RegionError("\n".join(faults)) from error
