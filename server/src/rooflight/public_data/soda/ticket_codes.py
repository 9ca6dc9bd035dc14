"""The ticket dataset's spellings of agencies, counties and dispute states."""

from rooflight.public_data.codes import Agency, Borough, DisputeStatus
from rooflight.public_data.soda.fields import index_by_spelling

AGENCIES = index_by_spelling(
    {
        Agency.TRAFFIC_ENFORCEMENT: ["TRAFFIC"],
        Agency.TRANSPORTATION: ["DEPARTMENT OF TRANSPORTATION"],
        Agency.POLICE: ["POLICE DEPARTMENT"],
        Agency.SANITATION: ["DEPARTMENT OF SANITATION"],
        Agency.TRANSIT_AUTHORITY: ["TRANSIT AUTHORITY", "NYC TRANSIT AUTHORITY MANAGERS"],
        Agency.PORT_AUTHORITY: ["PORT AUTHORITY"],
        Agency.PARKS: ["PARKS DEPARTMENT"],
        Agency.FIRE: ["FIRE DEPARTMENT"],
        Agency.SHERIFF: ["NYC OFFICE OF THE SHERIFF"],
        Agency.TLC: ["TAXI AND LIMOUSINE COMMISSION"],
    }
)
BOROUGHS = index_by_spelling(
    {
        Borough.MANHATTAN: ["NY", "MN", "Manhattan"],
        Borough.BROOKLYN: ["K", "BK", "Kings", "Brooklyn"],
        Borough.QUEENS: ["Q", "QN", "Qns", "Queens"],
        Borough.BRONX: ["BX", "Bronx"],
        Borough.STATEN_ISLAND: ["R", "ST", "Rich", "Richmond"],
    }
)
DISPUTE_STATUSES = index_by_spelling(
    {
        DisputeStatus.PENDING: ["HEARING PENDING", "HEARING ADJOURNMENT", "APPEAL REMANDED"],
        DisputeStatus.UPHELD: [
            "HEARING HELD-GUILTY",
            "APPEAL AFFIRMED",
            "APPEAL ABANDONED",
            "ADMIN CLAIM DENIED",
            "HEARING WAIVED",
        ],
        DisputeStatus.REDUCED: [
            "HEARING HELD-GUILTY REDUCTION",
            "ADMIN REDUCTION",
            "APPEAL MODIFIED",
        ],
        DisputeStatus.DISMISSED: [
            "HEARING HELD-NOT GUILTY",
            "APPEAL REVERSED",
            "ADMIN CLAIM GRANTED",
        ],
        DisputeStatus.REINSTATED: ["HEARING HELD-REINSTATEMENT"],
    }
)
