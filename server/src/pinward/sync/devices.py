"""Registering, listing and unlinking the devices of a collection."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from pinward.errors import ApiError
from pinward.resources import Resources
from pinward.sync.authentication import authenticate_device
from pinward.sync.credentials import generate_token, hash_secret
from pinward.sync.models import Collection, Device
from pinward.sync.schemas import (
    DeviceListResponse,
    LinkedDevice,
    RegistrationRequest,
    RegistrationResponse,
)


def add_device(
    session: Session, collection: Collection, name: str, is_tablet: bool, now: datetime
) -> str:
    """Return the token of the new device."""
    token = generate_token()
    session.add(
        Device(
            collection=collection,
            token_hash=hash_secret(token),
            name=name,
            is_tablet=is_tablet,
            created_at=now,
        )
    )
    return token


def create_collection(resources: Resources, request: RegistrationRequest) -> RegistrationResponse:
    """Create an empty collection and its first device."""
    now = resources.clock()
    with resources.session_factory.begin() as session:
        token = add_device(session, Collection(), request.name, request.is_tablet, now)
    return RegistrationResponse(token=token)


def list_linked_devices(resources: Resources, token: str) -> DeviceListResponse:
    with resources.session_factory() as session:
        current_device = authenticate_device(session, token)
        devices = session.scalars(
            select(Device)
            .where(Device.collection_id == current_device.collection_id)
            .order_by(Device.id != current_device.id, Device.created_at)
        ).all()
    return DeviceListResponse(
        devices=[
            LinkedDevice(
                id=device.id,
                name=device.name,
                is_tablet=device.is_tablet,
                is_current=device is current_device,
                last_synced_at=device.last_synced_at,
            )
            for device in devices
        ],
        recovery_code_created_at=current_device.collection.recovery_code_created_at,
    )


def has_devices(session: Session, collection: Collection) -> bool:
    return session.scalars(select(exists().where(Device.collection_id == collection.id))).one()


def remove_device(session: Session, collection: Collection, device_id: UUID) -> None:
    """Revoke the device's token. Erase `collection` when no token or code can reach it any more."""
    device = session.get(Device, device_id)
    if device is None or device.collection_id != collection.id:
        raise ApiError("not_found", f"The collection has no device with id {device_id}")
    session.delete(device)
    if collection.recovery_code_hash is None and not has_devices(session, collection):
        session.delete(collection)
