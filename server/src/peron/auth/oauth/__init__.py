"""Google and Apple sign-in by OpenID Connect."""
