"""Minimal drawing on a PDF page with PDFium's built-in fonts. Not thread-safe."""

import ctypes
from dataclasses import dataclass
from typing import Literal

import pypdfium2
from PIL import ImageColor
from pypdfium2 import raw as pdfium

_ALIGNMENT_OFFSETS = {"left": 0.0, "center": 0.5, "right": 1.0}


@dataclass(frozen=True)
class TextStyle:
    font_name: str
    size: float
    color: str = "#26221F"


class PdfCanvas:
    """A new last page of `pdf`. Coordinates are in points from the top left corner."""

    def __init__(self, pdf: pypdfium2.PdfDocument, width: float, height: float) -> None:
        self._pdf = pdf
        self._height = height
        self._page = pdf.new_page(width, height)

    def draw_text(
        self,
        x: float,
        baseline: float,
        text: str,
        style: TextStyle,
        alignment: Literal["left", "center", "right"] = "left",
    ) -> None:
        handle = pdfium.FPDFPageObj_NewTextObj(self._pdf, style.font_name.encode(), style.size)
        buffer = ctypes.create_string_buffer(f"{text}\0".encode("utf-16-le"))
        pdfium.FPDFText_SetText(handle, ctypes.cast(buffer, pdfium.FPDF_WIDESTRING))
        pdfium.FPDFPageObj_SetFillColor(handle, *ImageColor.getrgb(style.color), 255)
        text_object = pypdfium2.PdfObject(handle, pdf=self._pdf)
        self._page.insert_obj(text_object)
        _, _, width, _ = text_object.get_bounds()
        left = x - width * _ALIGNMENT_OFFSETS[alignment]
        text_object.transform(pypdfium2.PdfMatrix().translate(left, self._height - baseline))

    def draw_rectangle(self, x: float, top: float, width: float, height: float, color: str) -> None:
        handle = pdfium.FPDFPageObj_CreateNewRect(x, self._height - top - height, width, height)
        pdfium.FPDFPageObj_SetFillColor(handle, *ImageColor.getrgb(color), 255)
        pdfium.FPDFPath_SetDrawMode(handle, pdfium.FPDF_FILLMODE_WINDING, False)
        self._page.insert_obj(pypdfium2.PdfObject(handle, pdf=self._pdf))

    def finish_page(self) -> None:
        self._page.gen_content()
