"""Shared spaces: their life cycle, search and live updates."""
