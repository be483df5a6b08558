"""Load the areas of Kuwait"""

import csv
from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

AREAS_PATH = Path(__file__).parents[1] / "data" / "0002_areas.csv"


def upgrade() -> None:
    with AREAS_PATH.open(encoding="utf-8", newline="") as file:
        rows = [
            {
                **row,
                "aliases": row["aliases"].split("|") if row["aliases"] else [],
                "lat": float(row["lat"]),
                "lng": float(row["lng"]),
            }
            for row in csv.DictReader(file)
        ]
    op.bulk_insert(sa.Table("areas", sa.MetaData(), autoload_with=op.get_bind()), rows)


def downgrade() -> None:
    op.execute("DELETE FROM areas")
