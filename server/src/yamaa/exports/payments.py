from collections.abc import AsyncIterator

from sqlalchemy import RowMapping, func, select

from yamaa.dependencies import AppContext
from yamaa.exports.csv_files import Cell, convert_to_dinars, format_header, format_rows
from yamaa.exports.texts import TEXTS
from yamaa.models.catalog import Activity
from yamaa.models.packages import PackageOwnership
from yamaa.models.payments import Payment
from yamaa.models.users import Language, User
from yamaa.notifications.wording import Bilingual
from yamaa.reports.periods import ReportPeriod
from yamaa.reports.transactions import select_transactions

ROWS_PER_CHUNK = 1000


def build_row(transaction: RowMapping, language: Language) -> list[Cell]:
    texts = TEXTS[language]
    gross = convert_to_dinars(transaction["gross_fils"])
    refund = convert_to_dinars(transaction["refund_fils"])
    return [
        transaction["occurred_at"],
        texts["refund" if refund else "payment"],
        transaction["reference"],
        transaction["bank_reference"],
        texts["methods"][transaction["method"]],
        transaction["name"],
        transaction["phone"],
        Bilingual(transaction["item_en"], transaction["item_ar"]).get_text(language),
        gross,
        refund,
        gross - refund,
    ]


async def stream_payments_csv(
    context: AppContext, period: ReportPeriod, language: Language
) -> AsyncIterator[str]:
    """Yield a row for each capture and refund of period, in chunks that bound the memory use."""
    transactions = select_transactions(period)
    statement = (
        select(
            transactions,
            Payment.reference,
            Payment.bank_reference,
            User.name,
            User.phone,
            func.coalesce(Activity.title_en, PackageOwnership.name_en).label("item_en"),
            func.coalesce(Activity.title_ar, PackageOwnership.name_ar).label("item_ar"),
        )
        .join_from(transactions, Payment, Payment.id == transactions.c.payment_id)
        .join(Payment.user)
        .outerjoin(Payment.package_ownership)
        .outerjoin(Activity, Activity.id == transactions.c.activity_id)
        .order_by(transactions.c.occurred_at, transactions.c.refund_fils, Payment.reference)
    )
    yield format_header(TEXTS[language]["payment_columns"])
    async with context.create_db_session() as db_session:
        result = await db_session.stream(statement)
        async for chunk in result.mappings().partitions(ROWS_PER_CHUNK):
            yield format_rows(build_row(transaction, language) for transaction in chunk)
