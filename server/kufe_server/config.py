"""Settings, read from the environment or from `.env` in the working directory."""

from typing import Annotated

from pydantic import Field, HttpUrl, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = "postgresql://postgres@127.0.0.1:5432/kufe"
    cors_origins: Annotated[list[str], NoDecode] = []
    public_url: HttpUrl | None = None
    tile_cache_megabytes: int = Field(default=128, ge=8)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        message = "expected an address like postgresql://user:password@host:5432/database"
        try:
            url = make_url(value)
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if url.get_backend_name() not in {"postgres", "postgresql"} or not url.database:
            raise ValueError(message)
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")
