"""Replacement of the loaded region. Every function expects an open transaction."""

from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kufe_server.models.image import ImageRecord

IMPORT_LOCK_KEY = int.from_bytes(b"kufe")
INSERT_BATCH_SIZE = 200


async def acquire_import_lock(session: AsyncSession) -> None:
    """Block until concurrent imports have ended. Readers never take this lock."""
    await session.exec(select(func.pg_advisory_xact_lock(IMPORT_LOCK_KEY)))


async def replace_rows(
    session: AsyncSession, model: type[SQLModel], records: Sequence[SQLModel]
) -> None:
    # TRUNCATE would block readers and hide the rows from their snapshots; DELETE does neither.
    await session.exec(delete(model))
    for start in range(0, len(records), INSERT_BATCH_SIZE):
        batch = records[start : start + INSERT_BATCH_SIZE]
        await session.exec(insert(model), params=[dict(record) for record in batch])


async def insert_images(session: AsyncSession, contents_by_key: Mapping[str, bytes]) -> None:
    rows = [{"key": key, "content": content} for key, content in contents_by_key.items()]
    await session.exec(insert(ImageRecord).on_conflict_do_nothing(), params=rows)


async def delete_other_images(session: AsyncSession, retained_keys: Iterable[str]) -> None:
    await session.exec(delete(ImageRecord).where(col(ImageRecord.key).not_in(retained_keys)))
