"""The Celery application and its periodic tasks."""

import gc
import logging.config
import socket

from celery import Celery
from celery.signals import setup_logging

from pinward.logs import LOG_CONFIG
from pinward.settings import Settings

THREAD_COUNT = 4
TASK_MODULES: list[str] = [
    "pinward.traffic.tasks",
    "pinward.feedback.tasks",
    "pinward.transit.tasks",
]
INTERVAL_SECONDS_BY_TASK: dict[str, float] = {
    "traffic.refresh": 15,
    "feedback.process_outbox": 5,
    "transit.poll_realtime": 30,
}


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("pinward", broker=settings.redis_url, include=TASK_MODULES)
    app.conf.update(
        # Feed tasks write to the local data directory, so each copy of it has its own queue.
        task_default_queue=f"pinward:{socket.gethostname()}:{settings.data_directory.resolve()}",
        beat_schedule={
            # A run that has not started when the next is due is dropped, so no backlog forms.
            task: {"task": task, "schedule": interval, "options": {"expires": interval}}
            for task, interval in INTERVAL_SECONDS_BY_TASK.items()
        },
        # The default scheduler stores run times in a file, which intervals this short do not need.
        beat_scheduler="celery.beat:Scheduler",
        task_ignore_result=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        worker_pool="threads",
        worker_concurrency=THREAD_COUNT,
    )
    return app


def redact_task_failure(record: logging.LogRecord) -> bool:
    """Celery repeats a task's exception in the message, where the formatter cannot omit it."""
    record.msg = record.msg.replace(": %(exc)s", "")
    return True


logging.getLogger("celery.app.trace").addFilter(redact_task_failure)


@setup_logging.connect
def configure_logging(**_options: object) -> None:
    logging.config.dictConfig(LOG_CONFIG)


def run_worker(settings: Settings) -> None:
    """Run the scheduler and the tasks until SIGINT or SIGTERM."""
    # Reading a large feed triggers full collections, which need not scan the imported modules.
    gc.freeze()
    create_celery_app(settings).worker_main(
        [
            "--quiet",
            "worker",
            "--beat",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )
