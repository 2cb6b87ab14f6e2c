"""Review of flagged reports, suspensions and their audit record."""
