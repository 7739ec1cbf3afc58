"""Pairing and recovery codes, and joining the collection of a code."""

from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from pinward.errors import ApiError
from pinward.sync.authentication import authenticate_device, lock_collections
from pinward.sync.credentials import (
    PAIRING_CODE_LENGTH,
    RECOVERY_CODE_LENGTH,
    generate_code,
    hash_secret,
    normalize_code,
)
from pinward.sync.devices import add_device, has_devices
from pinward.sync.models import Collection, Device
from pinward.sync.schemas import JoinResponse, PairingCodeResponse, RecoveryCodeResponse
from pinward.sync.service import PIN_LIMIT_MESSAGE, merge_pins, merge_quick_nav
from pinward.sync.storage import load_pins, load_quick_nav

PAIRING_CODE_TTL_SECONDS = 300


def issue_pairing_code(device: Device, now: datetime) -> PairingCodeResponse:
    """Replace the pairing code of `device`."""
    code = generate_code(PAIRING_CODE_LENGTH)
    device.pairing_code_hash = hash_secret(code)
    device.pairing_code_expires_at = now + timedelta(seconds=PAIRING_CODE_TTL_SECONDS)
    return PairingCodeResponse(code=code, expires_in_seconds=PAIRING_CODE_TTL_SECONDS)


def issue_recovery_code(collection: Collection, now: datetime) -> RecoveryCodeResponse:
    """Replace the recovery code of `collection`."""
    code = generate_code(RECOVERY_CODE_LENGTH)
    collection.recovery_code_hash = hash_secret(code)
    collection.recovery_code_created_at = now
    return RecoveryCodeResponse(code=code)


def find_code_collection(session: Session, code_hash: bytes, now: datetime) -> Collection:
    query = select(Collection).execution_options(populate_existing=True)
    pairing_query = query.join(Device).where(
        Device.pairing_code_hash == code_hash, Device.pairing_code_expires_at > now
    )
    recovery_query = query.where(Collection.recovery_code_hash == code_hash)
    collection = session.scalar(pairing_query) or session.scalar(recovery_query)
    if collection is None:
        raise ApiError("invalid_code", "code is unknown, expired or already used")
    return collection


def merge_collections(session: Session, source: Collection, target: Collection) -> None:
    _, excess_pins = merge_pins(session, target, load_pins(session, source.id))
    if excess_pins:
        raise ApiError("pin_limit_exceeded", PIN_LIMIT_MESSAGE)
    merge_quick_nav(session, target, load_quick_nav(session, source.id))


def redeem_code(session: Session, token: str, code: str, now: datetime) -> JoinResponse:
    """Move the device of `token`, with a copy of its records, to the collection of `code`."""
    code_hash = hash_secret(normalize_code(code))
    lock_collections(
        session,
        authenticate_device(session, token).collection_id,
        find_code_collection(session, code_hash, now).id,
    )
    # A previous holder of either lock may have revoked the token or used the code.
    device = authenticate_device(session, token)
    source, target = device.collection, find_code_collection(session, code_hash, now)
    if source is target:
        raise ApiError("already_linked", "The device already belongs to the collection of code")

    merge_collections(session, source, target)
    session.execute(
        update(Device)
        .where(Device.pairing_code_hash == code_hash)
        .values(pairing_code_hash=None, pairing_code_expires_at=None)
    )
    new_token = add_device(session, target, device.name, device.is_tablet, now)
    session.delete(device)
    is_source_erased = not has_devices(session, source)
    if is_source_erased:
        session.delete(source)
    return JoinResponse(
        token=new_token,
        is_old_collection_erased=is_source_erased,
        is_old_recovery_code_erased=is_source_erased and source.recovery_code_hash is not None,
    )
