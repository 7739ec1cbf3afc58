"""POST /sync, and the other routes of the sync feature."""

from fastapi import APIRouter

from pinward.dependencies import ResourcesDependency, SessionDependency
from pinward.errors import describe_errors
from pinward.sync import device_router, notice_router, pairing_router
from pinward.sync.authentication import authenticate_and_lock
from pinward.sync.dependencies import TokenDependency
from pinward.sync.notices import publish_notice
from pinward.sync.schemas import SyncRequest, SyncResponse
from pinward.sync.service import sync_collection

router = APIRouter()
router.include_router(device_router.router)
router.include_router(pairing_router.router)
router.include_router(notice_router.router)


@router.post("/sync", responses=describe_errors("unauthorized"))
def sync_records(
    request: SyncRequest,
    token: TokenDependency,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> SyncResponse:
    """Merge the pushed records into the collection and return the merged set."""
    device = authenticate_and_lock(session, token)
    previous_etag = device.collection.etag
    response = sync_collection(session, device.collection, request)
    device.last_synced_at = resources.clock()
    session.commit()
    if response.collection_etag != previous_etag:
        publish_notice(resources.redis, device)
    return response
