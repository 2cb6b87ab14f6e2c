"""Reads the CSV tables of a GTFS zip by column name."""

import csv
import io
import zipfile
import zlib
from collections.abc import Iterator, Sequence
from operator import itemgetter

from peron.feeds.errors import FeedError

MAX_UNPACKED_BYTES = 1024**3

# zipfile raises RuntimeError for an encrypted member or an unsupported compression method.
ZIP_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, ValueError, OSError)


class GtfsArchive:
    def __init__(self, content: bytes) -> None:
        try:
            self.zip_file = zipfile.ZipFile(io.BytesIO(content))
        except ZIP_ERRORS as error:
            if content.startswith(b"PK"):
                raise FeedError(f"the zip archive is truncated or corrupt: {error}") from error
            raise FeedError(
                f"the feed is not a zip archive: it starts with {content[:40]!r}"
            ) from error
        unpacked_bytes = sum(member.file_size for member in self.zip_file.infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise FeedError(
                f"the feed unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}"
            )

    def has_table(self, file_name: str) -> bool:
        return file_name in self.zip_file.namelist()

    def read_table(
        self, file_name: str, columns: Sequence[str], optional_columns: Sequence[str] = ()
    ) -> Iterator[tuple[str, ...]]:
        """Yield each row's `columns` and then its `optional_columns`; an absent value is ""."""
        if not self.has_table(file_name):
            raise FeedError(f"the feed has no {file_name}")
        try:
            with io.TextIOWrapper(self.zip_file.open(file_name), "utf-8-sig", newline="") as file:
                rows = filter(any, csv.reader(file, skipinitialspace=True, strict=True))
                header = [name.strip() for name in next(rows, [])]
                if missing_columns := [name for name in columns if name not in header]:
                    raise FeedError(
                        f"{file_name} has no column {', '.join(missing_columns)}: "
                        f"its header is {','.join(header)[:200]!r}"
                    )
                header += [name for name in optional_columns if name not in header]
                get_values = itemgetter(*map(header.index, [*columns, *optional_columns]))
                padding = [""] * len(header)
                for row in rows:
                    yield get_values(row if len(row) >= len(header) else row + padding)
        except UnicodeDecodeError as error:
            raise FeedError(f"{file_name} is not UTF-8: {error}") from error
        except (csv.Error, *ZIP_ERRORS) as error:
            raise FeedError(f"{file_name} is corrupt: {error}") from error
