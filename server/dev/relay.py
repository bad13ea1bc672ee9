"""Dev entry of the relay: test logins, a directory as the cloud, and CORS for the preview."""

from fastapi.middleware.cors import CORSMiddleware

from dev.directory_provider import create_dev_providers
from dev.settings import DevSettings
from relay.app import create_app
from relay.server import run_server


def main() -> None:
    settings = DevSettings()
    app = create_app(settings, create_dev_providers(settings.dev_cloud_directory))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?",
        allow_methods=["GET", "POST"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    run_server(app, "127.0.0.1", settings.port)


if __name__ == "__main__":
    main()
