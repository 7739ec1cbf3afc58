"""Runs merge_cases.json, which the app's test/lib/sync/merge.test.ts also runs."""

import json
from pathlib import Path

import pytest
from pydantic import TypeAdapter

from pinward.sync.merge import merge_pin, select_winner
from pinward.sync.records import PinRecord, QuickNavRecord

SUITES = json.loads(Path(__file__).with_name("merge_cases.json").read_bytes())


def parse_case(suite, case, record_type):
    def parse_record(fields):
        defaults = suite["tombstone" if fields.get("deleted") else "live"]
        return TypeAdapter(record_type).validate_python(defaults | fields)

    records = [case["server"], case["device"], case["expected"]]
    return [None if fields is None else parse_record(fields) for fields in records]


@pytest.mark.parametrize("case", SUITES["pins"]["cases"], ids=lambda case: case["name"])
def test_pin_merge(case):
    server_pin, device_pin, expected_pin = parse_case(SUITES["pins"], case, PinRecord)

    assert merge_pin(server_pin, device_pin) == expected_pin


@pytest.mark.parametrize("case", SUITES["quickNav"]["cases"], ids=lambda case: case["name"])
def test_quick_nav_merge(case):
    server_slot, device_slot, expected_slot = parse_case(SUITES["quickNav"], case, QuickNavRecord)

    assert select_winner(server_slot, device_slot) == expected_slot
