"""The Cedo server."""
