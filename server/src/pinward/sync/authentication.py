"""Token lookup and the collection row lock."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from pinward.errors import ApiError
from pinward.sync.credentials import hash_secret
from pinward.sync.models import Collection, Device

# Built once, because building a statement costs more than running it.
HAS_TOKEN = Device.token_hash == bindparam("token_hash")
DEVICE_QUERY = (
    select(Device)
    .where(HAS_TOKEN)
    .options(joinedload(Device.collection))
    .execution_options(populate_existing=True)
)
COLLECTION_LOCK_QUERY = (
    select(Collection.id).join(Device).where(HAS_TOKEN).with_for_update(of=Collection)
)


def find_device(session: Session, token: str) -> Device | None:
    return session.scalar(DEVICE_QUERY, {"token_hash": hash_secret(token)})


def authenticate_device(session: Session, token: str) -> Device:
    device = find_device(session, token)
    if device is None:
        raise ApiError("unauthorized", "The bearer token is unknown or revoked")
    return device


def lock_collections(session: Session, *collection_ids: UUID) -> None:
    """Lock until the transaction ends. The fixed order prevents deadlocks between joins."""
    session.execute(
        select(Collection.id)
        .where(Collection.id.in_(collection_ids))
        .order_by(Collection.id)
        .with_for_update()
    )


def authenticate_and_lock(session: Session, token: str) -> Device:
    """Return the device of `token`, with its collection locked and current."""
    session.execute(COLLECTION_LOCK_QUERY, {"token_hash": hash_secret(token)})
    # The previous holder of the lock may have changed the collection or revoked the token.
    return authenticate_device(session, token)
