"""The alert inbox, its live signal and the push outbox."""
