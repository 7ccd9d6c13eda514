from datetime import datetime
from typing import Any, Literal

from sqlalchemy import DateTime, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

AscentType = Literal["foot", "lift", "both"]
Difficulty = Literal["easy", "medium", "hard"]
SledType = Literal["sled", "bob"]


class RunFields(SQLModel):
    id: str = Field(primary_key=True)
    name: str
    place: str
    region: str = Field(description="The valley or area.")
    length_km: float
    duration_min: int | None = Field(description="The whole outing, up and down.")
    is_duration_estimated: bool
    ascent_m: int = Field(description="The climb from the trailhead to the top.")
    descent_m: int
    max_alt_m: int
    min_alt_m: int
    average_gradient_percent: float
    max_gradient_percent: float
    ascent_type: AscentType = Field(sa_type=String)
    sleds: list[SledType] = Field(sa_type=JSONB, description="Empty when unknown.")
    difficulty: Difficulty = Field(sa_type=String)
    is_difficulty_derived: bool
    is_floodlit: bool | None
    has_separate_ascent_path: bool | None
    description: str = Field(description="English; empty when the curator has written none.")
    description_translations: dict[str, str] = Field(sa_type=JSONB, description="By language code.")
    image_keys: list[str] = Field(sa_type=JSONB)
    image_credits: list[str | None] = Field(
        sa_type=JSONB, description="One entry per image; null for a rendered panorama."
    )
    updated_at: datetime = Field(sa_type=DateTime(timezone=True))


class RunRecord(RunFields, table=True):
    __tablename__ = "run"

    start: dict[str, float] = Field(sa_type=JSONB)
    geometry: list[dict[str, float]] = Field(sa_type=JSONB)
    horizons: list[dict[str, Any]] = Field(sa_type=JSONB)
    thumbnail_key: str
