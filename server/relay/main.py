"""Production entry of the relay: `python -m relay.main`."""

from relay.app import create_app
from relay.cloud.production import create_production_providers
from relay.server import run_server
from relay.settings import ProductionSettings


def main() -> None:
    settings = ProductionSettings()
    app = create_app(settings, create_production_providers(settings))
    run_server(app, settings.bind_address, settings.port)


if __name__ == "__main__":
    main()
