from typing import Literal, NamedTuple

from sqlalchemy import String
from sqlmodel import Field, SQLModel

TileKind = Literal["vector", "terrain"]

MAX_VECTOR_ZOOM = 14
MAX_TERRAIN_ZOOM = 12


class TileKey(NamedTuple):
    kind: TileKind
    z: int
    x: int
    y: int


class TileRecord(SQLModel, table=True):
    """A tile in the XYZ scheme. `content` is a gzipped vector tile or a Terrarium PNG."""

    __tablename__ = "tile"

    kind: TileKind = Field(primary_key=True, sa_type=String)
    z: int = Field(primary_key=True)
    x: int = Field(primary_key=True)
    y: int = Field(primary_key=True)
    content: bytes
