"""Cars and stays."""
