"""Create the region tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "image",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_table(
        "peak",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("alt_m", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "region",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("bounds", postgresql.JSONB(), nullable=False),
        sa.Column("attribution", postgresql.JSONB(), nullable=False),
        sa.Column("tileset_version", sa.String(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("catalog_version", sa.String(), nullable=False),
        sa.Column("peaks_version", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "run",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("place", sa.String(), nullable=False),
        sa.Column("region", sa.String(), nullable=False),
        sa.Column("length_km", sa.Float(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=True),
        sa.Column("is_duration_estimated", sa.Boolean(), nullable=False),
        sa.Column("ascent_m", sa.Integer(), nullable=False),
        sa.Column("descent_m", sa.Integer(), nullable=False),
        sa.Column("max_alt_m", sa.Integer(), nullable=False),
        sa.Column("min_alt_m", sa.Integer(), nullable=False),
        sa.Column("average_gradient_percent", sa.Float(), nullable=False),
        sa.Column("max_gradient_percent", sa.Float(), nullable=False),
        sa.Column("ascent_type", sa.String(), nullable=False),
        sa.Column("sleds", postgresql.JSONB(), nullable=False),
        sa.Column("difficulty", sa.String(), nullable=False),
        sa.Column("is_difficulty_derived", sa.Boolean(), nullable=False),
        sa.Column("is_floodlit", sa.Boolean(), nullable=True),
        sa.Column("has_separate_ascent_path", sa.Boolean(), nullable=True),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("description_translations", postgresql.JSONB(), nullable=False),
        sa.Column("image_keys", postgresql.JSONB(), nullable=False),
        sa.Column("image_credits", postgresql.JSONB(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start", postgresql.JSONB(), nullable=False),
        sa.Column("geometry", postgresql.JSONB(), nullable=False),
        sa.Column("horizons", postgresql.JSONB(), nullable=False),
        sa.Column("thumbnail_key", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "tile",
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("z", sa.Integer(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "z", "x", "y"),
    )


def downgrade() -> None:
    op.drop_table("tile")
    op.drop_table("run")
    op.drop_table("region")
    op.drop_table("peak")
    op.drop_table("image")
