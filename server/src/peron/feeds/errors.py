class FeedError(Exception):
    """A feed could not be downloaded or is unusable. The message names the cause."""
