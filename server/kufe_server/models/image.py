from sqlmodel import Field, SQLModel


class ImageRecord(SQLModel, table=True):
    """A JPEG picture. `key` is the hash of `content`."""

    __tablename__ = "image"

    key: str = Field(primary_key=True)
    content: bytes
