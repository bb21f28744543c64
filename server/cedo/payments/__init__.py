"""Pay by phone: zones, tariffs, cards and payment sessions."""
