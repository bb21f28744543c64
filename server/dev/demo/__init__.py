"""Demo data, in which every name and tariff is a sample."""

from cedo.core.geometry import Position

PREVIEW_START = Position(45.4770, 9.2085)
