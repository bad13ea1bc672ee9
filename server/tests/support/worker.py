import asyncio
import threading

from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun

from relay.compaction.tasks import create_celery


async def run_queued_job(settings, cloud_providers):
    """Run a Celery worker on the test's Redis queue until it has finished one job."""
    job_finished = threading.Event()

    def handle_job_finished(**_details):
        job_finished.set()

    task_postrun.connect(handle_job_finished)
    celery = create_celery(settings, cloud_providers)
    celery.conf.worker_hijack_root_logger = False
    with start_worker(celery, perform_ping_check=False, loglevel="DEBUG"):
        assert await asyncio.to_thread(job_finished.wait, 20)


def read_queue(redis, settings):
    return redis.lrange(f"{settings.redis_key_prefix}:celery", 0, -1)
