import pytest

from tests.sync.builders import build_pin


@pytest.fixture
def resources(resources_without_redis):
    return resources_without_redis


def test_registration_and_sync_work_without_redis(phone):
    phone.push_records(build_pin(name="Hotel"))

    assert phone.fetch_names() == ["Hotel"]


@pytest.mark.parametrize("kind", ["pairing", "recovery"])
def test_code_attempts_are_refused_without_redis(phone, tablet, kind):
    assert tablet.redeem_code(phone.create_code(kind)).status_code == 503
