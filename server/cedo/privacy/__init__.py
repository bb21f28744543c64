"""Data export, account deletion and retention."""
