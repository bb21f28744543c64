"""The reader of GeoJSON and CSV files, shared by every importer and upload."""

from cedo.geodata.reader.features import read_area, read_features
from cedo.geodata.reader.fields import Field
from cedo.geodata.reader.input_file import InputFile, load_input_file
from cedo.geodata.reader.limits import MAX_FILE_BYTES, MAX_NAME_LENGTH
from cedo.geodata.reader.types import (
    Feature,
    FeatureFile,
    GeodataFileError,
    GeometryKind,
    ReadOptions,
)

__all__ = [
    "MAX_FILE_BYTES",
    "MAX_NAME_LENGTH",
    "Feature",
    "FeatureFile",
    "Field",
    "GeodataFileError",
    "GeometryKind",
    "InputFile",
    "ReadOptions",
    "load_input_file",
    "read_area",
    "read_features",
]
