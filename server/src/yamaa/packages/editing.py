from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.audit.log import PackagePriceChange, record_action
from yamaa.core.database import lock_row
from yamaa.core.versioning import apply_edit
from yamaa.models.packages import Package
from yamaa.models.users import User
from yamaa.packages.schemas import PackageInput, PackageUpdate


def create_package(db_session: AsyncSession, body: PackageInput, current_time: datetime) -> Package:
    package = Package(id=uuid4(), created_at=current_time, **body.model_dump(by_alias=False))
    db_session.add(package)
    return package


async def update_package(
    db_session: AsyncSession,
    actor: User,
    package_id: UUID,
    body: PackageUpdate,
    current_time: datetime,
) -> Package:
    package = await lock_row(db_session, Package, package_id)
    old_price_fils = package.price_fils
    apply_edit(package, body.version, body.model_dump(by_alias=False, exclude={"version"}))
    if package.price_fils != old_price_fils:
        change = PackagePriceChange(
            package_id=package.id, old_price_fils=old_price_fils, new_price_fils=package.price_fils
        )
        record_action(db_session, actor, change, current_time)
    return package
