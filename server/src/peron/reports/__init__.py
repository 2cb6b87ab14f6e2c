"""Passenger reports and their flags."""
