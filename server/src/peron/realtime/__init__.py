"""The /ws endpoint, fed by PostgreSQL LISTEN/NOTIFY."""
