"""Registration and authentication of app installations."""
