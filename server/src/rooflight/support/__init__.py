"""Stores support reports until they are mailed."""
