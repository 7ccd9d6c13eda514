from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kufe_server.models.image import ImageRecord


async def find_image_content(session: AsyncSession, key: str) -> bytes | None:
    query = select(ImageRecord.content).where(ImageRecord.key == key)
    return (await session.exec(query)).one_or_none()
