class RegionError(Exception):
    """A fault in a region's manifest or data files. The message is written for the curator."""
