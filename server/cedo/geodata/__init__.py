"""Streets, car parks and restricted zones, and the reader of municipal open data."""
