"""Alerts about saved trains and routes."""
