"""Verifies store purchases and records which devices they entitle."""
