"""Official traffic notices, and the trains that they affect."""
