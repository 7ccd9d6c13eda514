from typing import Literal

from kufe_server.schemas.base import ApiModel


class Health(ApiModel):
    status: Literal["ok"]


class ErrorMessage(ApiModel):
    detail: str
