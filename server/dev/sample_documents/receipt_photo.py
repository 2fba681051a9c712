"""A till receipt, as if photographed on a table."""

import random
import textwrap
from io import BytesIO

import pypdfium2
from PIL import Image, ImageFilter

from dev.sample_documents.bill import Bill
from dev.sample_documents.canvas import PdfCanvas, TextStyle
from pulih.money import format_amount

_COLUMN_COUNT = 30
_PAPER_WIDTH = 640
_LINE_HEIGHT = 44
_PAPER_MARGIN = 50
_TABLE_MARGINS = (150, 40)
_TABLE_COLORS = ("#CFC6BA", "#B9A48C", "#AEB6B8", "#C7B8AE")
_BODY = TextStyle("Courier-Bold", 30, "#4A4542")
_EMPHASIS = TextStyle("Courier-Bold", 30, "#0F0D0C")
_RULE = "-" * _COLUMN_COUNT


def draw_receipt_photo(bill: Bill) -> bytes:
    generator = random.Random(bill.number)
    paper = _render_paper(_list_lines(bill)).rotate(
        generator.uniform(-2, 2), Image.Resampling.BILINEAR, expand=True
    )
    left, top = _TABLE_MARGINS
    photo_size = (paper.width + 2 * left, paper.height + 2 * top)
    photo = Image.new("RGB", photo_size, generator.choice(_TABLE_COLORS))
    shadow = Image.new("L", photo_size)
    shadow.paste(70, (left + 4, top + 10), paper)
    photo.paste("black", mask=shadow.filter(ImageFilter.BoxBlur(12)))
    photo.paste(paper, (left, top), paper)
    output = BytesIO()
    photo.save(output, "JPEG", quality=80)
    return output.getvalue()


def draw_blank_photo() -> bytes:
    output = BytesIO()
    Image.new("RGB", (60, 80), "white").save(output, "JPEG")
    return output.getvalue()


def _list_lines(bill: Bill) -> list[tuple[str, TextStyle]]:
    total = format_amount(bill.total_sen)
    details = [
        *_center_text(bill.provider_address),
        _RULE,
        _justify_pair("RESIT RASMI", f"No. {bill.number}"),
        _justify_pair("Tarikh", f"{bill.treatment_date:%d/%m/%Y}"),
        *textwrap.wrap(bill.patient_name.upper(), _COLUMN_COUNT),
        _RULE,
        *(_justify_pair(item, format_amount(amount_sen)) for item, amount_sen in bill.list_items()),
        _RULE,
    ]
    footer = [_justify_pair("Tunai", total), _RULE, *_center_text("Semoga cepat sembuh")]
    return [
        *((line, _EMPHASIS) for line in _center_text(bill.provider_name.upper())),
        *((line, _BODY) for line in details),
        (_justify_pair("JUMLAH", total), _EMPHASIS),
        *((line, _BODY) for line in footer),
    ]


def _center_text(text: str) -> list[str]:
    return [line.center(_COLUMN_COUNT) for line in textwrap.wrap(text, _COLUMN_COUNT)]


def _justify_pair(label: str, value: str) -> str:
    return label + value.rjust(_COLUMN_COUNT - len(label))


def _render_paper(lines: list[tuple[str, TextStyle]]) -> Image.Image:
    with pypdfium2.PdfDocument.new() as pdf:
        canvas = PdfCanvas(pdf, _PAPER_WIDTH, len(lines) * _LINE_HEIGHT + 2 * _PAPER_MARGIN)
        for index, (text, style) in enumerate(lines):
            baseline = _PAPER_MARGIN + style.size + index * _LINE_HEIGHT
            canvas.draw_text(_PAPER_MARGIN, baseline, text, style)
        canvas.finish_page()
        paper: Image.Image = pdf[0].render().to_pil()
        return paper.convert("RGBA")
