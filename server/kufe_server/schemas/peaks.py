from collections.abc import Iterable

from kufe_server.models.peak import PeakFields, PeakRecord
from kufe_server.schemas.base import ApiModel


class Peak(ApiModel, PeakFields):
    pass


class PeakList(ApiModel):
    version: str
    peaks: list[Peak]


def build_peak_list(version: str, peaks: Iterable[PeakRecord]) -> PeakList:
    return PeakList(version=version, peaks=[Peak.model_validate(dict(peak)) for peak in peaks])
