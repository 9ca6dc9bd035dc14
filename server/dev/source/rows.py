"""Builders of made-up rows in each dataset's own spelling."""

from datetime import date, timedelta
from itertools import count
from typing import Any

from dev.source.table import Row, format_timestamp
from rooflight.clock import Clock, get_new_york_date


class RowFactory:
    """Keyword arguments named after a column override it, and None removes it."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._summons_numbers = count(1_400_000_001)

    def format_timestamp(self, days_from_today: int) -> str:
        return format_timestamp(self._get_date(days_from_today))

    def format_us_date(self, days_from_today: int) -> str:
        return f"{self._get_date(days_from_today):%m/%d/%Y}"

    def build_driver(self, license_number: str, **columns: Any) -> Row:
        return {
            "license_number": license_number,
            "name": "RIVERA,MARIA,L",
            "expiration_date": self.format_timestamp(420),
            "wheelchair_accessible_trained": "WAV",
        } | columns

    def build_fhv_vehicle(self, plate: str | None, **columns: Any) -> Row:
        return {
            "active": "YES",
            "vehicle_license_number": "5900000",
            "dmv_license_plate_number": plate,
            "expiration_date": self.format_timestamp(222),
            "vehicle_vin_number": build_vin(plate or ""),
            "vehicle_year": "2022",
            "base_name": "HARBOR LIGHT CAR SERVICE LLC",
            "base_type": "BLACK CAR",
        } | columns

    def build_medallion(self, medallion_number: str, plate: str | None, **columns: Any) -> Row:
        return {
            "license_number": medallion_number,
            "dmv_license_plate_number": plate,
            "type": self.format_us_date(140),
            "current_status": "CUR",
            "vehicle_vin_number": build_vin(plate or medallion_number),
            "vehicle_type": "WAV",
            "model_year": "2023",
            "agent_name": "CROSSTOWN TAXI MANAGEMENT INC",
        } | columns

    def build_permit(self, permit_number: str, plate: str | None, **columns: Any) -> Row:
        return {
            "active": "YES",
            "license_number": permit_number,
            "license_type": self.format_us_date(500),
            "license_status": "5900000",
            "dmv_license_plate_number": plate,
            "vehicle_vin_number": build_vin(plate) if plate else None,
            "vehicle_year": "2022-01-01T00:00:00.000",
            "suspension_reason": "G",
        } | columns

    def build_registration(self, vin: str, **columns: Any) -> Row:
        return {
            "vin": vin,
            "make": "TOYOT",
            "reg_valid_date": self.format_timestamp(-120),
            "reg_expiration_date": self.format_timestamp(245),
            "scofflaw_indicator": "N",
            "suspension_indicator": "N",
            "revocation_indicator": "N",
        } | columns

    def build_ticket(
        self,
        plate: str,
        *,
        age_days: int = 10,
        fine: float = 115,
        penalty: float = 0,
        interest: float = 0,
        reduction: float = 0,
        payment: float = 0,
        **columns: Any,
    ) -> Row:
        """The amounts are in dollars, and `amount_due` follows from them."""
        return {
            "plate": plate,
            "state": "NY",
            "license_type": "OMT",
            "summons_number": str(next(self._summons_numbers)),
            "issue_date": self.format_us_date(-age_days),
            "violation_time": "02:45P",
            "violation": "FIRE HYDRANT",
            "fine_amount": _format_dollars(fine),
            "penalty_amount": _format_dollars(penalty),
            "interest_amount": _format_dollars(interest),
            "reduction_amount": _format_dollars(reduction),
            "payment_amount": _format_dollars(payment),
            "amount_due": _format_dollars(fine + penalty + interest - reduction - payment),
            "county": "NY",
            "issuing_agency": "TRAFFIC",
        } | columns

    def build_application(self, number: str, *, age_days: int = 34, **columns: Any) -> Row:
        return {
            "app_no": number,
            "app_date": self.format_timestamp(-age_days),
            "status": "Incomplete",
            "fru_interview_scheduled": "Not Applicable",
            "drug_test": "Complete",
            "wav_course": "Complete",
            "defensive_driving": "Complete",
            "driver_exam": "Needed",
            "medical_clearance_form": "Complete",
            "other_requirements": "Not Applicable",
        } | columns

    def _get_date(self, days_from_today: int) -> date:
        return get_new_york_date(self._clock.get_current_time()) + timedelta(days=days_from_today)


def build_vin(plate: str) -> str:
    """Return the VIN that `RowFactory` gives the vehicle with `plate`."""
    return f"4T1G11AK0{plate:0>8}"


def _format_dollars(amount: float) -> str:
    return f"{amount:.2f}".rstrip("0").removesuffix(".")
