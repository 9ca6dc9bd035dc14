"""Reads and parses the city's and the state's open datasets."""
