"""Timetable import and search."""
