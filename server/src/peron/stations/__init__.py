"""Stations and the station sequence of each hop."""
