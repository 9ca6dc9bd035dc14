"""A Pro device as the app would use it, and its rows in the stand-in source."""

from dataclasses import dataclass

from httpx2 import AsyncClient
from redis.asyncio import Redis

from dev.push_sender import list_recorded_pushes
from dev.source.rows import build_vin
from dev.source.server import FakeSource
from rooflight.public_data.soda import datasets
from tests.conftest import RegisteredDevice


@dataclass
class Subscriber:
    client: AsyncClient
    redis: Redis
    source: FakeSource
    device: RegisteredDevice
    license_number: str
    plate: str
    application_number: str

    @property
    def push_token(self):
        return f"token-{self.device.id}"

    def add_source_rows(self):
        tables, factory = self.source.tables, self.source.row_factory
        self.source.list_driver(self.license_number)
        tables[datasets.FHV_VEHICLES].add_rows(factory.build_fhv_vehicle(self.plate))
        tables[datasets.REGISTRATIONS].add_rows(factory.build_registration(build_vin(self.plate)))
        tables[datasets.APPLICATIONS].add_rows(factory.build_application(self.application_number))

    def add_ticket(self, **options):
        ticket = self.source.row_factory.build_ticket(self.plate, **options)
        self.source.tables[datasets.TICKETS].add_rows(ticket)
        return ticket

    def add_boot_risk(self):
        judgment_date = self.source.row_factory.format_us_date(-5)
        return self.add_ticket(age_days=120, fine=400, judgment_entry_date=judgment_date)

    def delist_driver(self):
        self.source.delist_driver(self.license_number)

    def delist_vehicle(self):
        self.source.tables[datasets.FHV_VEHICLES].remove_rows(dmv_license_plate_number=self.plate)

    def deny_application(self):
        self.source.tables[datasets.APPLICATIONS].update_rows(
            {"status": "Denied"}, app_no=self.application_number
        )

    def build_check(self, kind):
        identifiers = {
            "driver": {"licenseNumber": self.license_number},
            "vehicle": {"plate": self.plate, "state": "NY"},
            "tickets": {"plate": self.plate, "state": "NY"},
            "application": {"applicationNumber": self.application_number},
        }
        return {"kind": kind, **identifiers[kind]}

    def build_target(self, **overrides):
        return {
            "checks": list(map(self.build_check, ["driver", "vehicle", "tickets", "application"])),
            "language": "en",
            "push": {"token": self.push_token, "platform": "ios"},
        } | overrides

    async def send_request(self, method, path, **options):
        return await self.client.request(method, path, headers=self.device.headers, **options)

    async def fetch_json(self, method, path, **options):
        return (await self.send_request(method, path, **options)).raise_for_status().json()

    async def save_target(self, **overrides):
        return await self.fetch_json("POST", "/targets", json=self.build_target(**overrides))

    async def delete_target(self):
        (await self.send_request("DELETE", f"/targets/{self.device.id}")).raise_for_status()

    async def run_manual_check(self, kind, **history):
        return await self.fetch_json("POST", "/checks", json=self.build_check(kind) | history)

    async def get_latest_checks(self):
        return await self.fetch_json("GET", "/checks/latest")

    async def get_latest_result(self, kind):
        results = (await self.get_latest_checks())["results"]
        return next((result for result in results if result["kind"] == kind), None)

    async def list_alerts(self):
        return (await self.fetch_json("GET", "/alerts"))["alerts"]

    async def list_alert_kinds(self):
        return [alert["kind"] for alert in await self.list_alerts()]

    async def list_pushes(self):
        return await list_recorded_pushes(self.redis, self.push_token)
