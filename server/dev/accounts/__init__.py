"""Stand-ins for mail and OpenID Connect, and the test logins."""
