import gc

ALLOCATION_THRESHOLD = 10_000


def configure_garbage_collection() -> None:
    """Call after the imports, whose objects are then left out of every collection."""
    gc.freeze()
    # At the default of 700, collections run so often that they traverse requests still in flight.
    gc.set_threshold(ALLOCATION_THRESHOLD)
