"""The sample region: central Helsinki, © OpenStreetMap contributors."""

from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory
from zoneinfo import ZoneInfo

import pyrosm
from sqlalchemy import exists, select

from dev.sample_timetable import write_sample_timetable
from pinward.geocoding.models import AddressPoint
from pinward.regions.importer import RegionInput, import_region
from pinward.regions.region import Region
from pinward.resources import Resources

SAMPLE_INPUT = RegionInput(
    name="sample",
    osm_path=Path(pyrosm.get_data("helsinki_pbf")),
    time_zone=ZoneInfo("Europe/Helsinki"),
)


def prepare_sample_region(resources: Resources) -> Region:
    """Import the sample unless both the data directory and the database hold it."""
    region = resources.regions.find_region(SAMPLE_INPUT.name)
    if region is not None and _has_addresses(resources, region):
        return region
    with TemporaryDirectory() as directory:
        gtfs_path = write_sample_timetable(Path(directory, "sample.zip"))
        region_input = replace(SAMPLE_INPUT, gtfs_paths=[gtfs_path])
        return import_region(resources, region_input, _report_progress)


def _has_addresses(resources: Resources, region: Region) -> bool:
    with resources.session_factory() as session:
        query = select(exists().where(AddressPoint.region_version == region.version))
        return session.scalars(query).one()


def _report_progress(step: str) -> None:
    print(f"Sample region: {step}", flush=True)
