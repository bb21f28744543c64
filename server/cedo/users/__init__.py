"""Accounts, session tokens and socket authentication."""
