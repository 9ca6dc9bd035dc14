"""Codes that replace the datasets' raw values. The app has a translation for each."""

from enum import StrEnum


class ViolationCode(StrEnum):
    SPEED_CAMERA = "speedCamera"
    RED_LIGHT_CAMERA = "redLightCamera"
    BUS_LANE_CAMERA = "busLaneCamera"
    BUS_STOP_CAMERA = "busStopCamera"
    DOUBLE_PARKING_CAMERA = "doubleParkingCamera"
    BIKE_LANE_CAMERA = "bikeLaneCamera"
    OVERWEIGHT_CAMERA = "overweightCamera"
    STREET_CLEANING = "streetCleaning"
    NO_PARKING = "noParking"
    NO_STANDING = "noStanding"
    NO_STOPPING = "noStopping"
    BUS_STOP = "busStop"
    BUS_LANE = "busLane"
    BIKE_LANE = "bikeLane"
    TAXI_STAND = "taxiStand"
    RELIEF_STAND = "reliefStand"
    LOADING_ZONE = "loadingZone"
    COMMERCIAL_METER_ZONE = "commercialMeterZone"
    AUTHORIZED_VEHICLES_ONLY = "authorizedVehiclesOnly"
    DISABILITY_SPACE = "disabilitySpace"
    FIRE_HYDRANT = "fireHydrant"
    DOUBLE_PARKING = "doubleParking"
    EXPIRED_METER = "expiredMeter"
    METER_RECEIPT = "meterReceipt"
    OVERTIME_PARKING = "overtimeParking"
    PROHIBITED_PICKUP = "prohibitedPickup"
    BLOCKING_INTERSECTION = "blockingIntersection"
    BLOCKING_TRAFFIC = "blockingTraffic"
    BLOCKING_DRIVEWAY = "blockingDriveway"
    CROSSWALK = "crosswalk"
    SIDEWALK = "sidewalk"
    PEDESTRIAN_RAMP = "pedestrianRamp"
    SAFETY_ZONE = "safetyZone"
    HIGHWAY_OR_TUNNEL = "highwayOrTunnel"
    ANGLE_PARKING = "angleParking"
    WRONG_WAY_PARKING = "wrongWayParking"
    OUTSIDE_MARKED_SPACE = "outsideMarkedSpace"
    POSTED_SIGN = "postedSign"
    IDLING = "idling"
    REGISTRATION_STICKER = "registrationSticker"
    INSPECTION_STICKER = "inspectionSticker"
    IMPROPER_REGISTRATION = "improperRegistration"
    MISSING_PLATE = "missingPlate"
    PLATE_STICKER_MISMATCH = "plateStickerMismatch"
    OBSCURED_VIN = "obscuredVin"
    MISSING_EQUIPMENT = "missingEquipment"
    PERMIT_MISUSE = "permitMisuse"
    SALE_OR_REPAIR = "saleOrRepair"
    COMMERCIAL_VEHICLE_RULE = "commercialVehicleRule"
    BUS_OPERATOR_RULE = "busOperatorRule"
    OTHER = "other"


class Agency(StrEnum):
    TRAFFIC_ENFORCEMENT = "trafficEnforcement"
    TRANSPORTATION = "transportation"
    POLICE = "police"
    SANITATION = "sanitation"
    TRANSIT_AUTHORITY = "transitAuthority"
    PORT_AUTHORITY = "portAuthority"
    PARKS = "parks"
    FIRE = "fire"
    SHERIFF = "sheriff"
    TLC = "tlc"
    OTHER = "other"


class Borough(StrEnum):
    MANHATTAN = "manhattan"
    BROOKLYN = "brooklyn"
    QUEENS = "queens"
    BRONX = "bronx"
    STATEN_ISLAND = "statenIsland"


class DisputeStatus(StrEnum):
    """State of a hearing, claim or appeal. It is independent of the payment state."""

    PENDING = "pending"
    UPHELD = "upheld"
    REDUCED = "reduced"
    DISMISSED = "dismissed"
    REINSTATED = "reinstated"
    OTHER = "other"


class VehicleClass(StrEnum):
    BLACK_CAR = "blackCar"
    LIVERY = "livery"
    LUXURY = "luxury"
    OTHER_FOR_HIRE = "otherForHire"
    YELLOW_CAB = "yellowCab"
    GREEN_CAB = "greenCab"


class VehicleLicenseStatus(StrEnum):
    """`notListed`: a green-cab permit is listed, but its vehicle license is not."""

    ACTIVE = "active"
    SUSPENDED = "suspended"
    REVOKED = "revoked"
    IN_STORAGE = "inStorage"
    PENDING = "pending"
    OUT_OF_BUSINESS = "outOfBusiness"
    NOT_LISTED = "notListed"
    INACTIVE = "inactive"


class ApplicationStatus(StrEnum):
    INCOMPLETE = "incomplete"
    PENDING_INTERVIEW = "pendingInterview"
    UNDER_REVIEW = "underReview"
    APPROVED = "approved"
    DENIED = "denied"
    UNKNOWN = "unknown"


class RequirementCode(StrEnum):
    DRUG_TEST = "drugTest"
    WAV_COURSE = "wavCourse"
    DEFENSIVE_DRIVING = "defensiveDriving"
    DRIVER_EXAM = "driverExam"
    MEDICAL_FORM = "medicalForm"
    FINGERPRINTS = "fingerprints"
    DMV_LICENSE_COPY = "dmvLicenseCopy"
    OTHER_ITEMS = "otherItems"


class RequirementStatus(StrEnum):
    NEEDED = "needed"
    COMPLETE = "complete"
    UNKNOWN = "unknown"
