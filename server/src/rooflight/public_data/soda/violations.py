"""Maps the Department of Finance's violation descriptions to `ViolationCode`."""

from functools import lru_cache
from typing import NamedTuple

from rooflight.public_data.codes import ViolationCode as Code
from rooflight.public_data.soda.fields import (
    PARSER_CACHE_SIZE,
    index_by_spelling,
    normalize_code,
    parse_label,
)

_CAMERA_VIOLATIONS = index_by_spelling(
    {
        Code.SPEED_CAMERA: ["PHTO SCHOOL ZN SPEED VIOLATION"],
        Code.RED_LIGHT_CAMERA: ["FAILURE TO STOP AT RED LIGHT"],
        Code.BUS_LANE_CAMERA: ["BUS LANE VIOLATION", "MOBILE BUS LANE VIOLATION"],
        Code.BUS_STOP_CAMERA: ["MTA CAMERA VIOLATION - PARKING IN A BUS STOP"],
        Code.DOUBLE_PARKING_CAMERA: ["MTA CAMERA VIOLATION - DOUBLE PARKING"],
        Code.BIKE_LANE_CAMERA: ["MTA CAMERA VIOLATION - PARKING IN A BIKE LANE"],
        Code.OVERWEIGHT_CAMERA: ["WEIGH IN MOTION VIOLATION"],
    }
)
_PARKING_VIOLATIONS = index_by_spelling(
    {
        Code.STREET_CLEANING: ["NO PARKING-STREET CLEANING"],
        Code.NO_PARKING: [
            "NO PARKING-DAY/TIME LIMITS",
            "NIGHTTIME STD/ PKG IN A PARK",
            "MARGINAL STREET/WATER FRONT",
            "RAILROAD CROSSING",
            "VACANT LOT",
        ],
        Code.NO_STANDING: [
            "NO STANDING-DAY/TIME LIMITS",
            "NO STANDING-OFF-STREET LOT",
            "NO STANDING-SNOW EMERGENCY",
        ],
        Code.NO_STOPPING: ["NO STOPPING-DAY/TIME LIMITS", "NO STOP/STANDNG EXCEPT PAS P/U"],
        Code.BUS_STOP: ["NO STANDING-BUS STOP"],
        Code.BUS_LANE: ["NO STANDING-BUS LANE"],
        Code.BIKE_LANE: ["BIKE LANE"],
        Code.TAXI_STAND: [
            "NO STANDING-TAXI STAND",
            "NO PARKING-TAXI STAND",
            "NO STANDING-FOR HIRE VEH STND",
            "NO STANDING-FOR HIRE VEH STOP",
            "NO STANDING-COMMUTER VAN STOP",
        ],
        Code.RELIEF_STAND: ["NO STAND TAXI/FHV RELIEF STAND"],
        Code.LOADING_ZONE: [
            "NO STANDING-HOTEL LOADING",
            "NO PARKING-EXC. HOTEL LOADING",
            "NO STANDING-EXC. TRUCK LOADING",
            "NO STD(EXC TRKS/GMTDST NO-TRK)",
        ],
        Code.COMMERCIAL_METER_ZONE: ["NO STANDING-COMM METER ZONE"],
        Code.AUTHORIZED_VEHICLES_ONLY: [
            "NO STANDING-EXC. AUTH. VEHICLE",
            "NO PARKING-EXC. AUTH. VEHICLE",
            "NO STANDING EXCP D/S",
            "NO STANDING EXCP DP",
        ],
        Code.DISABILITY_SPACE: ["NO PARKING-EXC. DSBLTY PERMIT", "NO PARKING-EXC. HNDICAP PERMIT"],
        Code.FIRE_HYDRANT: ["FIRE HYDRANT"],
        Code.DOUBLE_PARKING: ["DOUBLE PARKING", "DOUBLE PARKING-MIDTOWN COMML"],
        Code.EXPIRED_METER: [
            "EXPIRED METER",
            "EXPIRED MUNI METER",
            "EXPIRED MUNI MTR-COMM MTR ZN",
            "EXPIRED METER-COMM METER ZONE",
        ],
        Code.METER_RECEIPT: ["FAIL TO DSPLY MUNI METER RECPT", "FAIL TO DISP. MUNI METER RECPT"],
        Code.OVERTIME_PARKING: [
            "OVERTIME PKG-TIME LIMIT POSTED",
            "OT PARKING-MISSING/BROKEN METR",
            "PKG IN EXC. OF LIM-COMM MTR ZN",
            "OVERTIME STANDING DP",
            "OVERTIME STDG D/S",
            "MIDTOWN PKG OR STD-3HR LIMIT",
            "FEEDING METER",
        ],
        Code.PROHIBITED_PICKUP: ["PCKP DSCHRGE IN PRHBTD ZONE", "UNAUTHORIZED PASSENGER PICK-UP"],
        Code.BLOCKING_INTERSECTION: ["OBSTRUCTING TRAFFIC/INTERSECT", "INTERSECTION"],
        Code.BLOCKING_TRAFFIC: ["TRAFFIC LANE", "EXCAVATION-VEHICLE OBSTR TRAFF"],
        Code.BLOCKING_DRIVEWAY: ["OBSTRUCTING DRIVEWAY"],
        Code.CROSSWALK: ["CROSSWALK"],
        Code.SIDEWALK: ["SIDEWALK"],
        Code.PEDESTRIAN_RAMP: ["PEDESTRIAN RAMP"],
        Code.SAFETY_ZONE: ["SAFETY ZONE"],
        Code.HIGHWAY_OR_TUNNEL: [
            "ELEVATED/DIVIDED HIGHWAY/TUNNL",
            "DIVIDED HIGHWAY",
            "TUNNEL/ELEVATED/ROADWAY",
        ],
        Code.ANGLE_PARKING: ["ANGLE PARKING", "ANGLE PARKING-COMM VEHICLE"],
        Code.WRONG_WAY_PARKING: ["WRONG WAY"],
        Code.OUTSIDE_MARKED_SPACE: ["BEYOND MARKED SPACE"],
        Code.POSTED_SIGN: ["NON-COMPLIANCE W/ POSTED SIGN"],
        Code.IDLING: ["IDLING"],
        Code.REGISTRATION_STICKER: ["REG. STICKER-EXPIRED/MISSING", "REG STICKER-MUTILATED/C'FEIT"],
        Code.INSPECTION_STICKER: ["INSP. STICKER-EXPIRED/MISSING", "INSP STICKER-MUTILATED/C'FEIT"],
        Code.IMPROPER_REGISTRATION: ["IMPROPER REGISTRATION"],
        Code.MISSING_PLATE: ["FRONT OR BACK PLATE MISSING"],
        Code.PLATE_STICKER_MISMATCH: ["NO MATCH-PLATE/STICKER"],
        Code.OBSCURED_VIN: ["VIN OBSCURED"],
        Code.MISSING_EQUIPMENT: ["MISSING EQUIPMENT"],
        Code.PERMIT_MISUSE: ["MISUSE PARKING PERMIT", "FRAUDULENT USE PARKING PERMIT"],
        Code.SALE_OR_REPAIR: [
            "VEH-SALE/WSHNG/RPRNG/DRIVEWAY",
            "VEHICLE FOR SALE(DEALERS ONLY)",
            "WASH/REPAIR VEHCL-REPAIR ONLY",
            "REMOVE/REPLACE FLAT TIRE",
            "SELLING/OFFERING MCHNDSE-METER",
        ],
        Code.COMMERCIAL_VEHICLE_RULE: [
            "NGHT PKG ON RESID STR-COMM VEH",
            "COMML PLATES-UNALTERED VEHICLE",
            "UNALTERED COMM VEH-NME/ADDRESS",
            "PLTFRM LFTS LWRD POS COMM VEH",
            "STORAGE-3HR COMMERCIAL",
            "OVERNIGHT TRACTOR TRAILER PKG",
            "DETACHED TRAILER",
        ],
        Code.BUS_OPERATOR_RULE: [
            "FAILURE TO DISPLAY BUS PERMIT",
            "NO OPERATOR NAM/ADD/PH DISPLAY",
            "BUS PARKING IN LOWER MANHATTAN",
            "ALTERING INTERCITY BUS PERMIT",
            "PARKED BUS-EXC. DESIG. AREA",
            "UNAUTHORIZED BUS LAYOVER",
        ],
    }
)


class Violation(NamedTuple):
    code: Code
    is_camera: bool
    fallback_text: str | None = None


@lru_cache(PARSER_CACHE_SIZE)
def parse_violation(description: str) -> Violation:
    spelling = normalize_code(description)
    if code := _CAMERA_VIOLATIONS.get(spelling):
        return Violation(code, is_camera=True)
    if code := _PARKING_VIOLATIONS.get(spelling):
        return Violation(code, is_camera=False)
    return Violation(
        Code.OTHER,
        is_camera="CAMERA" in spelling or spelling.startswith("PHTO"),
        fallback_text=parse_label(description.capitalize()),
    )
