from collections import defaultdict
from contextlib import asynccontextmanager

from relay.cloud.provider import BatchNotFoundError, CloudObject, generate_batch_name
from relay.errors import ProviderFailureError


class MemoryCloud:
    """Cloud storage in which a test can fail or interleave any provider call.

    Each call passes two checkpoints, such as "before write_batch" and "after write_batch".
    """

    def __init__(self, clock):
        self.clock = clock
        self.accounts = defaultdict(dict)
        self.calls = []
        self.interceptor = None

    def create_provider(self, _http_client, token):
        return MemoryProvider(self, token)

    def run_once_at(self, checkpoint, action):
        async def intercept_checkpoint(current_checkpoint):
            if current_checkpoint == checkpoint:
                self.interceptor = None
                await action()

        self.interceptor = intercept_checkpoint

    def fail_once_at(self, checkpoint):
        self.run_once_at(checkpoint, raise_provider_failure)

    @asynccontextmanager
    async def track_call(self, method_name):
        self.calls.append(method_name)
        if self.interceptor:
            await self.interceptor(f"before {method_name}")
        yield
        if self.interceptor:
            await self.interceptor(f"after {method_name}")


async def raise_provider_failure():
    raise ProviderFailureError("Injected failure")


class MemoryProvider:
    def __init__(self, cloud, token):
        self.token = token
        self.cloud = cloud
        self.objects = cloud.accounts[token]

    async def identify_account(self):
        return self.token

    async def write_batch(self, content):
        async with self.cloud.track_call("write_batch"):
            object_id = generate_batch_name()
            self.objects[object_id] = (content, self.cloud.clock())
            return object_id

    async def read_batch(self, object_id):
        async with self.cloud.track_call("read_batch"):
            if object_id not in self.objects:
                raise BatchNotFoundError(object_id)
            content, _created_at = self.objects[object_id]
            return content

    async def has_batch(self, object_id):
        async with self.cloud.track_call("has_batch"):
            return object_id in self.objects

    async def list_batches(self):
        async with self.cloud.track_call("list_batches"):
            return [
                CloudObject(object_id, len(content), created_at)
                for object_id, (content, created_at) in self.objects.items()
            ]

    async def delete_batch(self, object_id):
        async with self.cloud.track_call("delete_batch"):
            self.objects.pop(object_id, None)
