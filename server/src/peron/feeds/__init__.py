"""Downloads and parses the upstream feeds. No database access."""
