"""Peron's HTTP API and feed worker."""
