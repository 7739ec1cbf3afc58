from zoneinfo import ZoneInfo

import pytest

from pinward.regions.importer import RegionInput, import_region


@pytest.fixture
def import_osm(resources):
    def import_osm(osm_path, name="town", time_zone="Europe/Helsinki", **options):
        region_input = RegionInput(name, osm_path, ZoneInfo(time_zone), **options)
        return import_region(resources, region_input, report_progress=print)

    return import_osm
