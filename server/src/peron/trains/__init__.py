"""Dated trains, their stop times and their live status."""
