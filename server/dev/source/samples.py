"""Made-up identities for development, dated relative to today."""

from dev.source.rows import build_vin
from dev.source.server import FakeSource
from rooflight.public_data.soda import datasets

DMV_DATA_AGE_DAYS = 12
DRIVER_NAMES = {
    "5800001": "RIVERA,MARIA,L",
    "5800002": "DIALLO,AMADOU",
    "5800003": "SINGH,HARPREET",
    "5800004": "RAHMAN,TANVIR",
    "5800005": "CHEN,WEI",
}
EXPIRED_LICENSE_NUMBER = "5800006"

CLEAR_PLATE = "T100001C"
OPEN_TICKETS_PLATE = "T123456C"
BOOT_RISK_PLATE = "T100003C"
DMV_SIGNAL_PLATE = "T100004C"
GREEN_CAB_PLATE = "T100005C"
EXPIRED_PLATE = "T100006C"
MALFORMED_TICKETS_PLATE = "T100007C"
LONG_HISTORY_PLATE = "T100008C"
MEDALLION_PLATE = "Y100001C"
VEHICLE_LICENSES = {
    CLEAR_PLATE: "5900001",
    OPEN_TICKETS_PLATE: "5900002",
    BOOT_RISK_PLATE: "5900003",
    DMV_SIGNAL_PLATE: "5900004",
    GREEN_CAB_PLATE: "C90005",
    EXPIRED_PLATE: "5900006",
    MALFORMED_TICKETS_PLATE: "5900007",
    LONG_HISTORY_PLATE: "5900008",
}
LONG_HISTORY_TICKET_COUNT = 1200

_STREET_CLEANING = {
    "violation": "NO PARKING-STREET CLEANING",
    "violation_time": "08:42A",
    "county": "K",
    "issuing_agency": "DEPARTMENT OF SANITATION",
}
_SPEED_CAMERA = {
    "violation": "PHTO SCHOOL ZN SPEED VIOLATION",
    "violation_time": "11:18P",
    "county": "QN",
    "issuing_agency": "DEPARTMENT OF TRANSPORTATION",
}
_RED_LIGHT_CAMERA = _SPEED_CAMERA | {"violation": "FAILURE TO STOP AT RED LIGHT", "county": "BX"}


def load_samples(source: FakeSource) -> None:
    source.reset_state()
    for license_number, name in DRIVER_NAMES.items():
        source.list_driver(license_number, name=name)
    source.list_driver(
        EXPIRED_LICENSE_NUMBER,
        name="OKAFOR,GRACE",
        expiration_date=source.row_factory.format_timestamp(-1),
    )
    _add_vehicles(source)
    _add_tickets(source)
    _add_applications(source)


def _add_vehicles(source: FakeSource) -> None:
    factory = source.row_factory
    vehicles = source.tables[datasets.FHV_VEHICLES]
    for plate, license_number in VEHICLE_LICENSES.items():
        vehicles.add_rows(factory.build_fhv_vehicle(plate, vehicle_license_number=license_number))
    vehicles.update_rows(
        {"permit_license_number": "AA105"}, dmv_license_plate_number=GREEN_CAB_PLATE
    )
    vehicles.update_rows(
        {"expiration_date": factory.format_timestamp(-1)}, dmv_license_plate_number=EXPIRED_PLATE
    )
    source.tables[datasets.GREEN_CAB_PERMITS].add_rows(
        factory.build_permit(
            "AA105", GREEN_CAB_PLATE, license_status=VEHICLE_LICENSES[GREEN_CAB_PLATE]
        )
    )
    source.tables[datasets.MEDALLIONS].add_rows(factory.build_medallion("7A21", MEDALLION_PLATE))
    source.tables[datasets.INACTIVE_MEDALLIONS].add_rows(
        factory.build_medallion("7A22", "Y100002C", current_status="SUS")
    )
    registrations = source.tables[datasets.REGISTRATIONS]
    registrations.age_days = DMV_DATA_AGE_DAYS
    for plate in (*VEHICLE_LICENSES, MEDALLION_PLATE):
        registrations.add_rows(factory.build_registration(build_vin(plate)))
    registrations.update_rows({"suspension_indicator": "Y"}, vin=build_vin(DMV_SIGNAL_PLATE))


def _add_tickets(source: FakeSource) -> None:
    build_ticket = source.row_factory.build_ticket
    format_date = source.row_factory.format_us_date
    source.tables[datasets.TICKETS].add_rows(
        build_ticket(CLEAR_PLATE, age_days=200, fine=50, payment=50) | _SPEED_CAMERA,
        build_ticket(OPEN_TICKETS_PLATE, age_days=26),
        build_ticket(OPEN_TICKETS_PLATE, age_days=11, fine=50) | _SPEED_CAMERA,
        build_ticket(OPEN_TICKETS_PLATE, age_days=68, fine=50, penalty=25) | _RED_LIGHT_CAMERA,
        build_ticket(OPEN_TICKETS_PLATE, age_days=150, fine=65, payment=65) | _STREET_CLEANING,
        build_ticket(
            OPEN_TICKETS_PLATE,
            age_days=310,
            reduction=115,
            violation="NO STANDING-BUS STOP",
            violation_status="HEARING HELD-NOT GUILTY",
        ),
        build_ticket(
            BOOT_RISK_PLATE,
            age_days=260,
            penalty=60,
            interest=6.47,
            judgment_entry_date=format_date(-150),
        ),
        build_ticket(
            BOOT_RISK_PLATE,
            age_days=190,
            penalty=60,
            interest=3.45,
            judgment_entry_date=format_date(-80),
            violation="DOUBLE PARKING",
        ),
        build_ticket(
            BOOT_RISK_PLATE,
            age_days=120,
            fine=50,
            penalty=25,
            interest=0.58,
            judgment_entry_date=format_date(-31),
        )
        | _SPEED_CAMERA,
        build_ticket(BOOT_RISK_PLATE, age_days=20, fine=65, violation_status="HEARING PENDING")
        | _STREET_CLEANING,
        build_ticket(MEDALLION_PLATE, age_days=8, violation="BIKE LANE"),
        build_ticket(
            MALFORMED_TICKETS_PLATE, issue_date="51/71/2004", violation=None, violation_time=None
        ),
        build_ticket(MALFORMED_TICKETS_PLATE, amount_due="N/A", violation="MISCELLANEOUS"),
        {
            "plate": MALFORMED_TICKETS_PLATE,
            "state": "NY",
            "summons_number": "1300000001",
            "issue_date": format_date(-3200),
        },
        *(
            build_ticket(
                LONG_HISTORY_PLATE, age_days=5 + 2 * index, payment=0 if index < 12 else 115
            )
            for index in range(LONG_HISTORY_TICKET_COUNT)
        ),
    )


def _add_applications(source: FakeSource) -> None:
    build_application = source.row_factory.build_application
    approved = {"status": "Approved - License Issued", "driver_exam": "Complete"}
    source.tables[datasets.APPLICATIONS].add_rows(
        build_application("6100001", wav_course="Needed", other_requirements="Fingerprints needed"),
        build_application("6100002", age_days=61, status="Under Review", driver_exam="Complete"),
        build_application(
            "6100003",
            age_days=70,
            status="Pending Fitness Interview",
            driver_exam="Complete",
            fru_interview_scheduled=source.row_factory.format_us_date(9),
        ),
        build_application("6100004", age_days=75) | approved,
        build_application("6100005", age_days=96, status="Denied"),
        build_application("6100006", age_days=97),
    )
    source.tables[datasets.HISTORICAL_APPLICATIONS].add_rows(
        build_application("6100007", age_days=400) | approved
    )
