"""Routes that register, list and unlink devices, and erase a collection."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from pinward.dependencies import DatabasePoolDependency, ResourcesDependency, SessionDependency
from pinward.errors import describe_errors
from pinward.rate_limits.dependencies import RateLimiterDependency, limit_by_address
from pinward.rate_limits.limiter import RateLimit
from pinward.sync.authentication import authenticate_and_lock
from pinward.sync.dependencies import TokenDependency
from pinward.sync.devices import create_collection, list_linked_devices, remove_device
from pinward.sync.notices import publish_notice
from pinward.sync.schemas import DeviceListResponse, RegistrationRequest, RegistrationResponse

# A mobile carrier can put thousands of phones behind one address.
ADDRESS_REGISTRATION_LIMIT = RateLimit("registrations_by_address", "300/hour", fails_open=True)
INSTALL_REGISTRATION_LIMIT = RateLimit("registrations_by_install", "10/hour", fails_open=True)

router = APIRouter()


@router.post(
    "/devices",
    status_code=201,
    dependencies=[Depends(limit_by_address(ADDRESS_REGISTRATION_LIMIT))],
)
async def register_device(
    request: RegistrationRequest,
    limiter: RateLimiterDependency,
    resources: ResourcesDependency,
    pool: DatabasePoolDependency,
) -> RegistrationResponse:
    """Create a device with an empty collection, also for an `installId` that was seen before."""
    await limiter.enforce(INSTALL_REGISTRATION_LIMIT, str(request.install_id))
    return await pool.run(create_collection, resources, request)


@router.get("/devices", responses=describe_errors("unauthorized"))
async def list_devices(
    token: TokenDependency, resources: ResourcesDependency, pool: DatabasePoolDependency
) -> DeviceListResponse:
    """List the devices of the collection, the caller first."""
    return await pool.run(list_linked_devices, resources, token)


@router.delete(
    "/devices/{id}", status_code=204, responses=describe_errors("unauthorized", "not_found")
)
def unlink_device(
    device_id: Annotated[UUID, Path(alias="id")],
    token: TokenDependency,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> None:
    """Revoke the token of one device of the collection."""
    device = authenticate_and_lock(session, token)
    remove_device(session, device.collection, device_id)
    session.commit()
    publish_notice(resources.redis, device)


@router.delete("/collection", status_code=204, responses=describe_errors("unauthorized"))
def erase_collection(
    token: TokenDependency, session: SessionDependency, resources: ResourcesDependency
) -> None:
    """Erase the collection with all its records, tokens and codes."""
    device = authenticate_and_lock(session, token)
    session.delete(device.collection)
    session.commit()
    publish_notice(resources.redis, device)
