"""Web pages for businesses."""
