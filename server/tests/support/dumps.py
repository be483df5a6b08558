from yamaa.models import Base
from yamaa.models.catalog import CatalogRevision


async def dump_rows(context):
    async with context.create_db_session() as db_session:
        return {
            repr(tuple(row))
            for table in Base.metadata.sorted_tables
            if table is not CatalogRevision.__table__
            for row in await db_session.execute(table.select())
        }
