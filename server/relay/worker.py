"""Production entry of the worker: `celery --app relay.worker worker`."""

from relay.cloud.production import create_production_providers
from relay.compaction.tasks import create_celery
from relay.settings import ProductionSettings

settings = ProductionSettings()
celery = create_celery(settings, create_production_providers(settings))
