from slugify import slugify


def build_station_id(name: str) -> str:
    """Return the ASCII slug of a station name. Unlike the feed's ids, it survives a release."""
    return slugify(name)
