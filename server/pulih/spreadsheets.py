"""What import templates and payment exports share."""

import csv
from collections.abc import Iterable
from io import StringIO

CSV_MEDIA_TYPE = "text/csv"
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_PADDING = 4


def serialize_csv(rows: Iterable[Iterable[object]]) -> bytes:
    stream = StringIO()
    csv.writer(stream).writerows(rows)
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    return stream.getvalue().encode("utf-8-sig")
