"""Celery tasks of the transit feature."""

from celery import shared_task

from pinward.resources import load_resources
from pinward.transit.realtime.polling import poll_all_sources


@shared_task(name="transit.poll_realtime")
def poll_realtime() -> None:
    poll_all_sources(load_resources())
