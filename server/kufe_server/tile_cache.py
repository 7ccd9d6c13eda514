"""An in-process cache of tiles, keyed by tileset version, which batches its database reads."""

import asyncio
from typing import NamedTuple

from cachetools import LRUCache

from kufe_server.database import Database
from kufe_server.models.tile import TileKey
from kufe_server.repositories.tiles import VersionedTile, get_tiles

ENTRY_OVERHEAD_BYTES = 500


class TileBatch(NamedTuple):
    keys: set[TileKey]
    task: asyncio.Task[dict[TileKey, VersionedTile]]


class TileCache:
    """Keeps the most recently requested tiles, up to `max_size_bytes`.

    A map requests many tiles at once. The misses that arrive during one query share the next one.
    """

    def __init__(self, database: Database, max_size_bytes: int) -> None:
        self._database = database
        self._tiles: LRUCache[tuple[str, TileKey], VersionedTile] = LRUCache(
            max_size_bytes, lambda tile: len(tile.content or b"") + ENTRY_OVERHEAD_BYTES
        )
        self._next_batch: TileBatch | None = None
        self._query_lock = asyncio.Lock()

    async def get_tile(self, key: TileKey, requested_version: str) -> VersionedTile:
        """Return the tile of `requested_version` if it is cached, else the current tile."""
        tile = self._tiles.get((requested_version, key))
        if tile is None:
            tile = await self._load_tile(key)
            self._tiles[tile.tileset_version, key] = tile
        return tile

    async def _load_tile(self, key: TileKey) -> VersionedTile:
        if self._next_batch is None:
            keys: set[TileKey] = set()
            self._next_batch = TileBatch(keys, asyncio.create_task(self._load_batch(keys)))
        self._next_batch.keys.add(key)
        # The shield keeps one cancelled request from cancelling the others of its batch.
        tiles = await asyncio.shield(self._next_batch.task)
        return tiles[key]

    async def _load_batch(self, keys: set[TileKey]) -> dict[TileKey, VersionedTile]:
        async with self._query_lock, self._database.open_session() as session:
            self._next_batch = None
            return await get_tiles(session, keys)
