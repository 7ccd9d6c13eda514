from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from kufe_server.models.tile import TileKey
from kufe_server.repositories.catalog import NoRegionError

# One statement reads tiles and version, so no tile is labelled with another import's version.
_TILES_QUERY = text("""
    SELECT kind, z, x, y, region.tileset_version, tile.content
    FROM unnest(CAST(:kind AS text[]), CAST(:z AS int[]), CAST(:x AS int[]), CAST(:y AS int[]))
        AS requested (kind, z, x, y)
    LEFT JOIN tile USING (kind, z, x, y)
    CROSS JOIN (SELECT tileset_version FROM region LIMIT 1) AS region
""")


class VersionedTile(NamedTuple):
    tileset_version: str
    content: bytes | None


async def get_tiles(
    session: AsyncSession, keys: Collection[TileKey]
) -> dict[TileKey, VersionedTile]:
    """Return an entry for each of `keys`. Its `content` is None outside the region."""
    columns = {field: [getattr(key, field) for key in keys] for field in TileKey._fields}
    connection = await session.connection()
    rows = (await connection.execute(_TILES_QUERY, columns)).all()
    if not rows:
        raise NoRegionError
    return {
        TileKey(kind, z, x, y): VersionedTile(version, content)
        for kind, z, x, y, version, content in rows
    }
