from typing import NamedTuple

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kufe_server.models.region import RegionRecord
from kufe_server.models.tile import TileKey, TileRecord
from kufe_server.repositories.catalog import NoRegionError

# One statement reads both, so a tile is never labelled with another import's version.
_TILE_QUERY = select(
    RegionRecord.tileset_version,
    select(TileRecord.content)
    .where(
        TileRecord.kind == bindparam("kind"),
        TileRecord.z == bindparam("z"),
        TileRecord.x == bindparam("x"),
        TileRecord.y == bindparam("y"),
    )
    .scalar_subquery(),
)


class VersionedTile(NamedTuple):
    tileset_version: str
    content: bytes | None


async def get_tile(session: AsyncSession, key: TileKey) -> VersionedTile:
    """Return the current tile, whose `content` is None outside the region."""
    row = (await session.exec(_TILE_QUERY, params=key._asdict())).one_or_none()
    if row is None:
        raise NoRegionError
    return VersionedTile(*row)
