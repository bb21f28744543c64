"""Detection of credit abuse."""
