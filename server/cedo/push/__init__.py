"""Device tokens and the backup push."""
