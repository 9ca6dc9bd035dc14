"""Targets, change detection and the daily run of Pro devices."""
