from alembic import context
from sqlmodel import SQLModel

from kufe_server.config import Settings
from kufe_server.migration import connect_database
from kufe_server.models import image, peak, region, run, tile  # noqa: F401 (registers the tables)

url = context.config.attributes.get("url") or Settings().sqlalchemy_url

with connect_database(url) as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
