"""The columns that each real dataset publishes, stated independently of the adapter."""

_APPLICATION = """app_no type app_date status fru_interview_scheduled drug_test wav_course
    defensive_driving driver_exam medical_clearance_form other_requirements"""
_MEDALLION = """license_number name type current_status dmv_license_plate_number vehicle_vin_number
    vehicle_type model_year medallion_type agent_number last_updated_date last_updated_time"""

PUBLISHED_COLUMNS = {
    "xjfq-wh2d": """license_number name type expiration_date wheelchair_accessible_trained
        last_date_updated last_time_updated""",
    "jb3k-j3gp": "license_number name type expiration_date last_updated_date last_updated_time",
    "8wbx-tsch": """active vehicle_license_number name license_type expiration_date
        permit_license_number dmv_license_plate_number vehicle_vin_number wheelchair_accessible
        certification_date hack_up_date vehicle_year base_number base_name base_type veh
        base_telephone_number website base_address reason order_date last_date_updated
        last_time_updated""",
    "rhe8-mgbb": f"""{_MEDALLION} agent_name agent_telephone_number agent_website_address
        agent_address""",
    "jgtb-hmpg": f"{_MEDALLION} suspension_date suspension_reason",
    "yhuu-4pt3": """active license_number name license_type license_status dmv_license_plate_number
        vehicle_vin_number vehicle_type certification_date hack_up_date vehicle_year base_number
        base_name base_telephone_number base_website base_address suspension_date
        suspension_reason date_updated time_updated""",
    "nc67-uf89": """plate state license_type summons_number issue_date violation_time violation
        judgment_entry_date fine_amount penalty_amount interest_amount reduction_amount
        payment_amount amount_due precinct county issuing_agency violation_status summons_image""",
    "dpec-ucu7": f"{_APPLICATION} lastupdate",
    "p32s-yqxq": f"{_APPLICATION} last_updated",
    "w4pv-hbkt": """record_type vin registration_class city state zip county model_year make
        body_type fuel_type unladen_weight maximum_gross_weight passengers reg_valid_date
        reg_expiration_date color scofflaw_indicator suspension_indicator revocation_indicator""",
}

NUMBER_KEY_COLUMNS = {"xjfq-wh2d": "license_number", "dpec-ucu7": "app_no", "p32s-yqxq": "app_no"}
