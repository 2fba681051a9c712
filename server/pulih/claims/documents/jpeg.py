"""Lossless removal of metadata from a JPEG file.

Pillow can only drop metadata by re-encoding, which blurs faint print a second time and costs
more than the rest of an upload.
"""

import re

_START_OF_IMAGE = b"\xff\xd8"
_END_OF_IMAGE = b"\xff\xd9"
_START_OF_SCAN = b"\xff\xda"
# APP0 to APP15 and COM. APP14 is kept, because it selects the colour transform.
_METADATA_MARKER = re.compile(rb"\xff[\xe0-\xed\xef\xfe]")
# Inside scan data, 0xFF is followed only by a stuffed zero, a restart marker or more padding.
_SEGMENT_MARKER = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
# Bounds the decoding time too: each progressive scan is a pass over the whole image.
_MAX_SEGMENT_COUNT = 256


def strip_jpeg_metadata(content: bytes) -> bytes:
    """Return `content` without metadata segments and without data after the end of the image.

    Raises ValueError when the end-of-image marker is missing.
    """
    segments = [_START_OF_IMAGE]
    match = _SEGMENT_MARKER.search(content, len(_START_OF_IMAGE))
    for _ in range(_MAX_SEGMENT_COUNT):
        if match is None:
            break
        marker, start = match.group(), match.start()
        if marker == _END_OF_IMAGE:
            return b"".join([*segments, _END_OF_IMAGE])
        end = match.end() + int.from_bytes(content[match.end() : match.end() + 2])
        match = _SEGMENT_MARKER.search(content, end)
        if marker == _START_OF_SCAN and match is not None:
            end = match.start()
        if not _METADATA_MARKER.match(marker):
            segments.append(content[start:end])
    raise ValueError(f"no end-of-image marker in the first {_MAX_SEGMENT_COUNT} JPEG segments")
