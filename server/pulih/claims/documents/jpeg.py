"""Lossless removal of metadata from a JPEG file.

Pillow can only drop metadata by re-encoding, which blurs faint print a second time and costs
more than the rest of an upload.
"""

import re

_START_OF_IMAGE = b"\xff\xd8"
_END_OF_IMAGE = b"\xff\xd9"
_START_OF_SCAN = b"\xff\xda"
# Inside scan data, 0xFF is followed only by a stuffed zero, a restart marker or more padding.
_SEGMENT_MARKER = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
# APP0 to APP15 and COM. APP14 is kept, because it selects the colour transform.
_METADATA_MARKER = re.compile(rb"\xff[\xe0-\xed\xef\xfe]")
# An EXIF Orientation entry with a value other than 1, big-endian and little-endian.
_ROTATION_ENTRY = re.compile(rb"\x01\x12\0\x03\0\0\0\x01\0[^\x01]|\x12\x01\x03\0\x01\0\0\0[^\x01]")
# These bound the time and memory that decoding the result takes.
_MAX_SEGMENT_COUNT = 64
_MAX_HEADER_SEGMENT_BYTES = 4096


def strip_jpeg_metadata(content: bytes) -> bytes | None:
    """Return `content` without metadata segments and without data after the end of the image.

    Returns None unless `content` is a complete JPEG that is upright without its metadata.
    """
    segments = _split_segments(content)
    if segments is None:
        return None
    kept_segments = []
    for segment in segments:
        if _METADATA_MARKER.match(segment):
            if _ROTATION_ENTRY.search(segment):
                return None
        elif segment[:2] == _START_OF_SCAN or len(segment) <= _MAX_HEADER_SEGMENT_BYTES:
            kept_segments.append(segment)
        else:
            return None
    return b"".join([_START_OF_IMAGE, *kept_segments, _END_OF_IMAGE])


def _split_segments(content: bytes) -> list[memoryview] | None:
    """Return the segments between the start and end markers. A scan includes its data."""
    if not content.startswith(_START_OF_IMAGE):
        return None
    segments: list[memoryview] = []
    match = _SEGMENT_MARKER.search(content, len(_START_OF_IMAGE))
    while match is not None and len(segments) <= _MAX_SEGMENT_COUNT:
        marker, start = match.group(), match.start()
        if marker == _END_OF_IMAGE:
            return segments
        end = match.end() + int.from_bytes(content[match.end() : match.end() + 2])
        match = _SEGMENT_MARKER.search(content, end)
        if marker == _START_OF_SCAN and match is not None:
            end = match.start()
        segments.append(memoryview(content)[start:end])
    return None
