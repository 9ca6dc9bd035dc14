"""A stand-in for the open-data portals, in the SODA 2.1 wire format."""
