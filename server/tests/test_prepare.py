import pytest

from dev import prepare
from dev.database import connect_to_database, drop_database
from dev.isolation import generate_database_url


def test_creates_and_migrates_the_database(monkeypatch, request, database_url):
    new_database_url = generate_database_url(database_url)
    monkeypatch.setenv("DATABASE_URL", str(new_database_url))
    request.addfinalizer(lambda: drop_database(new_database_url))

    prepare.main()

    with connect_to_database(new_database_url) as connection:
        assert connection.execute("SELECT FROM batch").rowcount == 0


@pytest.mark.parametrize(
    ("name", "url_template"),
    [
        ("DATABASE_URL", "postgresql://user:hunter2@127.0.0.1:{port}/dayhue_dev"),
        ("DATABASE_URL", "postgresql://user:hunter2@127.0.0.1:{port}"),
        ("DATABASE_URL", "mysql://user:hunter2@127.0.0.1:{port}/dayhue_dev"),
        ("REDIS_URL", "redis://:hunter2@127.0.0.1:{port}"),
    ],
)
def test_a_failure_is_one_line_naming_the_setting_without_its_password(
    monkeypatch, database_url, closed_port, name, url_template
):
    monkeypatch.setenv("DATABASE_URL", str(database_url))
    monkeypatch.setenv(name, url_template.format(port=closed_port))

    with pytest.raises(SystemExit) as raised:
        prepare.main()

    [line] = raised.value.code.splitlines()
    assert name in line
    assert "hunter2" not in line
