"""Seeded fuzzing of every operation in the OpenAPI document."""

from uuid import uuid4

import pytest
import schemathesis

from pinward.app import create_app

CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
CONFIG = {
    "generation": {"max-examples": 10, "deterministic": True},
    "phases": {"coverage": {"enabled": False}},
    "checks": {"enabled": False} | {name: {"enabled": True} for name in CHECK_NAMES},
    "suppress-health-check": ["all"],
}

schema = schemathesis.openapi.from_dict(
    create_app().openapi(), config=schemathesis.Config.from_dict(CONFIG)
)


@pytest.fixture(autouse=True)
def serve_schema(resources, town):
    # Schemathesis runs the lifespan of the app that it calls, so it cannot share the client's.
    schema.app = create_app(resources)


@schema.parametrize()
def test_response_conforms_to_the_schema(case, client, redis_client):
    # Rate limits would otherwise answer most examples before their route runs.
    redis_client.flushdb()
    device = client.post("/devices", json={"installId": str(uuid4())}).json()

    case.call_and_validate(app=schema.app, headers={"Authorization": f"Bearer {device['token']}"})
