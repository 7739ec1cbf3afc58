"""Routes that issue and redeem pairing and recovery codes."""

from fastapi import APIRouter, Depends

from pinward.dependencies import ResourcesDependency, SessionDependency
from pinward.errors import describe_errors
from pinward.rate_limits.dependencies import limit_by_address
from pinward.rate_limits.limiter import RateLimit
from pinward.sync.authentication import authenticate_and_lock, authenticate_device
from pinward.sync.dependencies import TokenDependency
from pinward.sync.notices import publish_notice
from pinward.sync.pairing import issue_pairing_code, issue_recovery_code, redeem_code
from pinward.sync.schemas import (
    JoinRequest,
    JoinResponse,
    PairingCodeResponse,
    RecoveryCodeResponse,
)

# Only this limit keeps a 40-bit pairing code from being guessed, so it fails closed.
CODE_ATTEMPT_LIMIT = RateLimit("code_attempts", "10/minute", fails_open=False)

router = APIRouter(responses=describe_errors("unauthorized"))


@router.post("/collection/pairing-code", status_code=201)
def create_pairing_code(
    token: TokenDependency, session: SessionDependency, resources: ResourcesDependency
) -> PairingCodeResponse:
    """Issue a single-use code. It replaces the caller's previous one."""
    response = issue_pairing_code(authenticate_and_lock(session, token), resources.clock())
    session.commit()
    return response


@router.post("/collection/recovery-code", status_code=201)
def create_recovery_code(
    token: TokenDependency, session: SessionDependency, resources: ResourcesDependency
) -> RecoveryCodeResponse:
    """Issue a reusable code. It replaces the collection's previous one."""
    device = authenticate_and_lock(session, token)
    response = issue_recovery_code(device.collection, resources.clock())
    session.commit()
    return response


@router.post(
    "/collection/join",
    dependencies=[Depends(limit_by_address(CODE_ATTEMPT_LIMIT))],
    responses=describe_errors("invalid_code", "already_linked", "pin_limit_exceeded"),
)
def join_collection(
    request: JoinRequest,
    token: TokenDependency,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> JoinResponse:
    """Merge the caller's collection into that of `code`, and replace the caller's token."""
    old_device = authenticate_device(session, token)
    response = redeem_code(session, token, request.code, resources.clock())
    new_device = authenticate_device(session, response.token)
    session.commit()
    publish_notice(resources.redis, old_device)
    publish_notice(resources.redis, new_device)
    return response
