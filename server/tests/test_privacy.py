import base64
import json
import logging

from psycopg import sql

from tests.support.records import build_category, build_subtask, build_task
from tests.support.worker import read_queue, run_queued_job

PRIVATE_TEXT = "confidential"
ACCOUNT_NAME = f"{PRIVATE_TEXT}-account"
RECORDS = [
    build_category(name=f"{PRIVATE_TEXT} name"),
    build_task(title=f"{PRIVATE_TEXT} title", notes=f"{PRIVATE_TEXT} note"),
    build_subtask(title=f"{PRIVATE_TEXT} step"),
]
# Shorter than any token, so that a truncated or percent-encoded copy matches too.
TOKEN_PREFIX_LENGTH = 20


def dump_postgresql(database):
    tables = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    queries = [sql.SQL("TABLE {}").format(sql.Identifier(name)) for (name,) in tables]
    return repr([database.execute(query).fetchall() for query in queries])


def dump_redis(redis, settings):
    readers = {
        b"string": redis.get,
        b"list": lambda key: redis.lrange(key, 0, -1),
        b"set": redis.smembers,
        b"zset": lambda key: redis.zrange(key, 0, -1),
        b"hash": redis.hgetall,
    }
    keys = redis.scan_iter(f"{settings.redis_key_prefix}:*")
    values = {key: readers[redis.type(key)](key) for key in keys}
    job_bodies = [base64.b64decode(json.loads(job)["body"]) for job in read_queue(redis, settings)]
    return repr([values, job_bodies])


async def test_no_content_or_token_reaches_postgresql_redis_or_the_logs(
    platform, create_platform_device, settings, cloud_providers, clock, database, redis, caplog
):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, logger="sqlalchemy.engine")
    device = create_platform_device(ACCOUNT_NAME)
    await device.push_separately(RECORDS)
    await device.send_push([build_task(dueDate=PRIVATE_TEXT)])
    clock.advance_time(days=1)
    account_key = (await device.pull_page())["accountKey"]
    redis_with_queued_job = dump_redis(redis, settings)
    await run_queued_job(settings, cloud_providers)
    platform.fill_storage()
    await device.send_push(RECORDS)

    assert database.execute("SELECT FROM batch").rowcount == 1
    secrets = [PRIVATE_TEXT, *(token[:TOKEN_PREFIX_LENGTH] for token in platform.issued_tokens)]
    dumps = [dump_postgresql(database), redis_with_queued_job, dump_redis(redis, settings)]
    for text in [*dumps, caplog.text]:
        assert account_key in text
        assert [secret for secret in secrets if secret in text] == []
