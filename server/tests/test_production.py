import runpy
import secrets

import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from relay.app import create_app
from relay.cloud.production import create_production_providers
from relay.compaction.tasks import COMPACTION_TASK_NAME
from relay.settings import ProductionSettings
from tests.support.device import Device
from tests.support.relay import serve_in_process

ENVIRONMENT = {
    "SECRET_KEY": secrets.token_hex(32),
    "CLOUDKIT_CONTAINER": "iCloud.test.dayhue",
    "CLOUDKIT_API_TOKEN": secrets.token_hex(32),
    "GOOGLE_CLIENT_IDS": "debug.apps.googleusercontent.com, play.apps.googleusercontent.com",
}
DEV_SECRET_KEY = DevSettings.model_fields["secret_key"].default.get_secret_value()


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, settings):
    monkeypatch.setenv("DATABASE_URL", str(settings.database_url))
    monkeypatch.setenv("REDIS_URL", str(settings.redis_url))
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
async def client():
    settings = ProductionSettings()
    app = create_app(settings, create_production_providers(settings))
    async with serve_in_process(app) as client:
        yield client


async def test_refuses_a_test_login(client):
    assert (await Device(client, lambda: "dev.alice").send_pull()).status_code == 401


async def test_allows_no_browser_origin(client):
    response = await client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_the_worker_entry_registers_the_compaction_task():
    assert COMPACTION_TASK_NAME in runpy.run_module("relay.worker")["celery"].tasks


def test_reads_several_google_client_ids():
    assert ProductionSettings().google_client_ids == [
        "debug.apps.googleusercontent.com",
        "play.apps.googleusercontent.com",
    ]


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", *ENVIRONMENT])
def test_refuses_a_missing_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


@pytest.mark.parametrize("name", ["SECRET_KEY", "CLOUDKIT_API_TOKEN"])
@pytest.mark.parametrize(
    "value", ["", "0123456789", "x" * 64, "change-me-0123456789-0123456789-0123", DEV_SECRET_KEY]
)
def test_refuses_a_placeholder_secret(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


def test_a_settings_error_shows_no_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:hunter2@host/db")

    with pytest.raises(ValidationError) as raised:
        ProductionSettings()

    assert "hunter2" not in str(raised.value)
