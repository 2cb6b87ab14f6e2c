"""Confirmed presence of a user on a train."""
