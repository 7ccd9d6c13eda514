"""An in-process cache of one JSON document, checked against the database on every request."""

import asyncio
import gzip
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from sqlmodel.ext.asyncio.session import AsyncSession

from kufe_server.database import Database
from kufe_server.models.region import RegionRecord
from kufe_server.repositories.catalog import get_region
from kufe_server.schemas.base import ApiModel


@dataclass(frozen=True)
class EncodedDocument:
    version: str
    gzipped_json: bytes


class DocumentCache:
    """Serializes and compresses a JSON document once per version."""

    def __init__(
        self,
        database: Database,
        get_version: Callable[[RegionRecord], str],
        load_document: Callable[[AsyncSession, RegionRecord], Awaitable[ApiModel]],
    ) -> None:
        self._database = database
        self._get_version = get_version
        self._load_document = load_document
        self._document = EncodedDocument("", b"")
        self._rebuild_lock = asyncio.Lock()

    async def get_document(self) -> EncodedDocument:
        async with self._database.open_session() as session:
            version = self._get_version(await get_region(session))
        async with self._rebuild_lock:
            if self._document.version != version:
                self._document = await self._build_document()
            return self._document

    async def _build_document(self) -> EncodedDocument:
        async with self._database.open_snapshot() as session:
            region = await get_region(session)
            document = await self._load_document(session, region)
        content = document.model_dump_json().encode()
        gzipped_json = await asyncio.to_thread(gzip.compress, content, mtime=0)
        return EncodedDocument(self._get_version(region), gzipped_json)
