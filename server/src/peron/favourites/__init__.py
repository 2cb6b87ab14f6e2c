"""Saved routes and trains."""
