import json


class Device:
    """An HTTP client that keeps an epoch and a cursor, and fetches a token for each request."""

    def __init__(self, client, fetch_token):
        self.client = client
        self.fetch_token = fetch_token
        self.epoch = None
        self.since = None

    def build_headers(self):
        return {"Authorization": f"Bearer {self.fetch_token()}", "Content-Type": "application/json"}

    async def send_pull(self):
        params = {"since": self.since, "epoch": self.epoch}
        response = await self.client.get(
            "/sync/pull",
            params={name: value for name, value in params.items() if value},
            headers=self.build_headers(),
        )
        if response.is_success:
            self.epoch = response.json()["epoch"]
            self.since = response.json()["since"]
        return response

    async def send_push(self, records, format_version=1):
        if self.epoch is None:
            await self.pull_page()
        body = {"formatVersion": format_version, "epoch": self.epoch, "records": records}
        return await self.send_push_body(json.dumps(body))

    async def send_push_body(self, content):
        return await self.client.post("/sync/push", content=content, headers=self.build_headers())

    async def pull_page(self):
        return (await self.send_pull()).raise_for_status().json()

    async def pull_records(self):
        page = await self.pull_page()
        return page["records"] + (await self.pull_records() if page["hasMore"] else [])

    async def push_records(self, records, format_version=1):
        return (await self.send_push(records, format_version)).raise_for_status().json()

    async def push_separately(self, records):
        for record in records:
            await self.push_records([record])
