import gc

ALLOCATION_THRESHOLD = 20_000


def configure_garbage_collector() -> None:
    """Make full collections rare and short. Call it once the process has started.

    By default one stalls every request for 150 ms, and their total grows faster than the size of
    an imported feed. Freezing excludes the modules and the app from collections. The higher
    threshold lets objects die before they reach the oldest generation, whose growth starts one.
    """
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
