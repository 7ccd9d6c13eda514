from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class RegionFields(SQLModel):
    id: str = Field(primary_key=True)
    name: str
    bounds: tuple[float, float, float, float] = Field(
        sa_type=JSONB, description="West, south, east and north, in degrees."
    )
    attribution: list[str] = Field(sa_type=JSONB)
    tileset_version: str = Field(description="The `v` parameter of tile and style URLs.")
    is_sample: bool = Field(description="Whether the runs and the landscape are invented.")


class RegionRecord(RegionFields, table=True):
    """The loaded region. The table has at most one row."""

    __tablename__ = "region"

    catalog_version: str
    peaks_version: str
