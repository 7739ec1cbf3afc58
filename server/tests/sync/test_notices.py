"""Each WebSocket connects to a second API instance, which only Redis links to the first."""

import asyncio
from contextlib import closing, contextmanager
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from pinward.app import create_app
from pinward.resources import create_resources
from pinward.sync.models import Device
from pinward.sync.notices import NoticeDispatcher, publish_notice
from tests.sync.builders import build_pin

NOTICE = {"type": "sync"}


@pytest.fixture
def connect_socket(settings, resources):
    @contextmanager
    def connect(first_message):
        with second_client.websocket_connect("/sync/notices") as websocket:
            if first_message is not None:
                websocket.send_json(first_message)
            yield websocket

    with (
        closing(create_resources(settings)) as second_resources,
        TestClient(create_app(second_resources)) as second_client,
    ):
        yield connect


def receive_close_code(websocket):
    try:
        while True:
            websocket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code


def test_write_notifies_a_device_on_another_instance(phone, linked_tablet, connect_socket):
    with connect_socket({"token": linked_tablet.token}) as websocket:
        initial_notice = websocket.receive_json()

        phone.push_records(build_pin())

        assert [initial_notice, websocket.receive_json()] == [NOTICE, NOTICE]


def test_unlinking_closes_the_socket_of_that_device(phone, linked_tablet, connect_socket):
    with connect_socket({"token": linked_tablet.token}) as websocket:
        websocket.receive_json()

        phone.unlink_device(linked_tablet)

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("first_message", "expected_code"), [({"token": "unknown"}, 4401), ({"token": 7}, 1008)]
)
def test_unauthenticated_socket_gets_no_notice(connect_socket, first_message, expected_code):
    with connect_socket(first_message) as websocket:
        assert websocket.receive()["code"] == expected_code


def test_socket_without_a_first_message_times_out(connect_socket, monkeypatch):
    monkeypatch.setattr("pinward.sync.notice_router.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with connect_socket(None) as websocket:
        assert websocket.receive()["code"] == 1008


def test_notice_skips_its_sender_and_other_collections(settings, redis_client):
    sender = Device(id=uuid4(), collection_id=uuid4())
    dispatcher = NoticeDispatcher()

    async def get_notified_flags():
        with (
            dispatcher.subscribe(sender.collection_id, uuid4()) as linked_event,
            dispatcher.subscribe(sender.collection_id, sender.id) as sender_event,
            dispatcher.subscribe(uuid4(), uuid4()) as unrelated_event,
        ):
            events = [linked_event, sender_event, unrelated_event]
            task = asyncio.create_task(dispatcher.dispatch_forever(settings.redis_url))
            await linked_event.wait()
            for event in events:
                event.clear()
            publish_notice(redis_client, sender)
            await linked_event.wait()
            task.cancel()
            return [event.is_set() for event in events]

    assert asyncio.run(asyncio.wait_for(get_notified_flags(), timeout=30)) == [True, False, False]
