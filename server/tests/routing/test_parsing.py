from pinward.routing.parsing import parse_trip


def build_maneuver(valhalla_type, instruction, **fields):
    return {
        "type": valhalla_type,
        "instruction": instruction,
        "length": 0.01,
        "time": 7,
        "begin_shape_index": 0,
        **fields,
    }


def test_continue_is_a_step_only_if_it_names_a_street():
    maneuvers = [
        build_maneuver(1, "Walk east."),
        build_maneuver(8, "Continue on the walkway."),
        build_maneuver(8, "Continue on Main St..", street_names=["Main St."]),
    ]
    trip = {
        "legs": [{"maneuvers": maneuvers, "shape": ""}],
        "summary": {"time": 21, "length": 0.03},
    }

    steps = parse_trip(trip).steps

    assert [(step.instruction, step.distance_meters, step.duration_seconds) for step in steps] == [
        ("Walk east", 20, 14),
        ("Continue on Main St.", 10, 7),
    ]
