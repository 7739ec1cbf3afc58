"""The Celery task that polls traffic sources."""

from celery import shared_task

from pinward.resources import load_resources
from pinward.traffic.service import refresh_source
from pinward.traffic.sources import open_source_store


@shared_task(name="traffic.refresh")
def refresh_traffic(is_forced: bool = False) -> None:
    """Poll each source whose interval has passed, or every source if `is_forced`."""
    resources = load_resources()
    for region in resources.regions.list_regions():
        for name in open_source_store(region).list_names():
            refresh_source(region, name, resources.clock(), is_forced=is_forced)
