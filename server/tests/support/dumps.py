from yamaa.models import Base


async def dump_rows(context):
    async with context.create_db_session() as db_session:
        return {
            repr(tuple(row))
            for table in Base.metadata.sorted_tables
            for row in await db_session.execute(table.select())
        }
