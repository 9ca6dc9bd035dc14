"""Evaluates driver, vehicle, ticket and application checks against the public data."""
