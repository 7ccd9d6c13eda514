from sqlmodel import Field, SQLModel


class PeakFields(SQLModel):
    id: str = Field(primary_key=True)
    name: str
    lat: float
    lon: float
    alt_m: int


class PeakRecord(PeakFields, table=True):
    __tablename__ = "peak"
