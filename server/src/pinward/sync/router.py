"""POST /sync, and the other routes of the sync feature."""

from fastapi import APIRouter

from pinward.dependencies import DatabasePoolDependency, ResourcesDependency
from pinward.errors import describe_errors
from pinward.sync import device_router, notice_router, pairing_router
from pinward.sync.dependencies import TokenDependency
from pinward.sync.schemas import SyncRequest, SyncResponse
from pinward.sync.service import sync_device

router = APIRouter()
router.include_router(device_router.router)
router.include_router(pairing_router.router)
router.include_router(notice_router.router)


@router.post("/sync", responses=describe_errors("unauthorized"))
async def sync_records(
    request: SyncRequest,
    token: TokenDependency,
    resources: ResourcesDependency,
    pool: DatabasePoolDependency,
) -> SyncResponse:
    """Merge the pushed records into the collection and return the merged set."""
    return await pool.run(sync_device, resources, token, request)
