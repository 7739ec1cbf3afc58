from uuid import uuid4

import pytest


class ApiDevice:
    """One device's calls to the sync API."""

    def __init__(self, client, token):
        self.client = client
        self.token = token

    def send_request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(method, path, json=body, headers=headers)

    def push_records(self, *pins, **fields):
        return self.send_request("POST", "/sync", {"pins": pins} | fields).raise_for_status().json()

    def fetch_pins(self):
        return self.push_records()["pins"]

    def fetch_names(self):
        return sorted(pin["name"] for pin in self.fetch_pins() if not pin["deleted"])

    def fetch_devices(self):
        return self.send_request("GET", "/devices").json()["devices"]

    def create_code(self, kind="pairing"):
        return self.send_request("POST", f"/collection/{kind}-code").json()["code"]

    def redeem_code(self, code):
        response = self.send_request("POST", "/collection/join", {"code": code})
        if response.is_success:
            self.token = response.json()["token"]
        return response

    def unlink_device(self, device):
        return self.send_request("DELETE", f"/devices/{device.fetch_devices()[0]['id']}")

    def is_authorized(self):
        return self.send_request("GET", "/devices").status_code != 401


@pytest.fixture
def register_device(client):
    def register(**fields):
        response = client.post("/devices", json={"installId": str(uuid4())} | fields)
        return ApiDevice(client, response.raise_for_status().json()["token"])

    return register


@pytest.fixture
def phone(register_device):
    return register_device(name="iPhone 15")


@pytest.fixture
def tablet(register_device):
    """A device with its own collection."""
    return register_device(name="Pixel Tablet", isTablet=True)


@pytest.fixture
def linked_tablet(phone, tablet):
    tablet.redeem_code(phone.create_code()).raise_for_status()
    return tablet


@pytest.fixture
def two_pin_limit(monkeypatch):
    monkeypatch.setattr("pinward.sync.service.MAX_LIVE_PIN_COUNT", 2)
