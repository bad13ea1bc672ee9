import asyncio
from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 1, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


async def wait_until(check_condition):
    async with asyncio.timeout(10):
        while not await check_condition():  # noqa: ASYNC110 - the state is in another process
            await asyncio.sleep(0.02)
