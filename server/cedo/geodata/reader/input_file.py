"""A file from the command line or from an upload, with the options for reading it."""

from dataclasses import dataclass
from pathlib import Path

from cedo.geodata.reader.limits import MAX_FILE_BYTES
from cedo.geodata.reader.types import ReadOptions


@dataclass(frozen=True)
class InputFile:
    content: bytes
    name: str
    options: ReadOptions


def load_input_file(path: Path, options: ReadOptions) -> InputFile:
    with path.open("rb") as stream:
        # One byte over the limit is enough for the reader to refuse the file.
        return InputFile(stream.read(MAX_FILE_BYTES + 1), path.name, options)
