"""The providers that the production entries accept."""

from functools import partial

from relay.cloud.cloudkit import CloudKitProvider
from relay.cloud.cloudkit_client import CloudKitConfig
from relay.cloud.drive import DriveApp, DriveProvider
from relay.cloud.provider import CloudProviders
from relay.settings import ProductionSettings


def create_production_providers(settings: ProductionSettings) -> CloudProviders:
    cloudkit_config = CloudKitConfig(
        settings.cloudkit_container, settings.cloudkit_environment, settings.cloudkit_api_token
    )
    return {
        "cloudkit": partial(CloudKitProvider, cloudkit_config),
        "drive": partial(DriveProvider, DriveApp(settings.google_client_ids)),
    }
