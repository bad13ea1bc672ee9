"""Dev entry of the compaction worker."""

import warnings

from celery.exceptions import SecurityWarning

from dev.directory_provider import create_dev_providers
from dev.settings import DevSettings
from relay.compaction.tasks import create_celery


def main() -> None:
    # Celery warns when it runs as root, which is normal in a development container.
    warnings.filterwarnings("ignore", category=SecurityWarning)
    settings = DevSettings()
    celery = create_celery(settings, create_dev_providers(settings.dev_cloud_directory))
    print("Starting the compaction worker", flush=True)
    celery.worker_main(["--quiet", "worker", "--pool=solo", "--without-heartbeat"])


if __name__ == "__main__":
    main()
