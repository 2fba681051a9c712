"""A three-page PDF as a hospital issues it: invoice, official receipt and doctor's letter."""

import textwrap
from io import BytesIO

import pypdfium2

from dev.sample_documents.bill import Bill
from dev.sample_documents.canvas import PdfCanvas, TextStyle
from pulih.money import format_amount

_PAGE_WIDTH, _PAGE_HEIGHT = 420, 595
_LEFT, _RIGHT = 32, 388
_ACCENT_COLOR = "#17566E"
_LETTERHEAD = TextStyle("Helvetica-Bold", 18, "#FFFFFF")
_LETTERHEAD_DETAIL = TextStyle("Helvetica", 10, "#D5E7EE")
_TITLE = TextStyle("Helvetica-Bold", 16, _ACCENT_COLOR)
_LABEL = TextStyle("Helvetica", 10, "#66707A")
_BODY = TextStyle("Helvetica", 12)
_EMPHASIS = TextStyle("Helvetica-Bold", 13)


def draw_invoice_pdf(bill: Bill) -> bytes:
    output = BytesIO()
    with pypdfium2.PdfDocument.new() as pdf:
        for title, draw_body in (
            ("INVOIS", _draw_items),
            ("RESIT RASMI", _draw_payment),
            ("SURAT PENGESAHAN RAWATAN", _draw_letter),
        ):
            canvas = PdfCanvas(pdf, _PAGE_WIDTH, _PAGE_HEIGHT)
            _draw_heading(canvas, bill, title)
            draw_body(canvas, bill)
            canvas.draw_text(_LEFT, 570, "Cetakan komputer. Tandatangan tidak diperlukan.", _LABEL)
            canvas.draw_text(_RIGHT, 570, f"Halaman {len(pdf)}", _LABEL, "right")
            canvas.finish_page()
        pdf.save(output)
    return output.getvalue()


def _draw_heading(canvas: PdfCanvas, bill: Bill, title: str) -> None:
    canvas.draw_rectangle(0, 0, _PAGE_WIDTH, 84, _ACCENT_COLOR)
    canvas.draw_rectangle(_LEFT, 37, 30, 10, "#FFFFFF")
    canvas.draw_rectangle(_LEFT + 10, 27, 10, 30, "#FFFFFF")
    canvas.draw_text(_LEFT + 42, 41, bill.provider_name, _LETTERHEAD)
    canvas.draw_text(_LEFT + 42, 57, bill.provider_address, _LETTERHEAD_DETAIL)
    canvas.draw_text(_LEFT, 124, title, _TITLE)
    details = (
        ("Pesakit", bill.patient_name),
        ("Tarikh rawatan", f"{bill.treatment_date:%d/%m/%Y}"),
        ("No. bil", bill.number),
    )
    for index, (label, value) in enumerate(details):
        canvas.draw_text(_LEFT, 152 + index * 20, label, _LABEL)
        canvas.draw_text(_LEFT + 90, 152 + index * 20, value, _BODY)
    canvas.draw_rectangle(_LEFT, 210, _RIGHT - _LEFT, 1, _ACCENT_COLOR)


def _draw_items(canvas: PdfCanvas, bill: Bill) -> None:
    _draw_amounts(canvas, bill.list_items(), "JUMLAH")


def _draw_payment(canvas: PdfCanvas, bill: Bill) -> None:
    _draw_amounts(canvas, [("Bayaran dengan kad debit", bill.total_sen)], "JUMLAH DITERIMA")


def _draw_amounts(canvas: PdfCanvas, items: list[tuple[str, int]], total_label: str) -> None:
    baseline = 238
    for description, amount_sen in items:
        canvas.draw_text(_LEFT + 10, baseline, description, _BODY)
        canvas.draw_text(_RIGHT - 10, baseline, format_amount(amount_sen), _BODY, "right")
        baseline += 28
    total = format_amount(sum(amount_sen for _, amount_sen in items))
    canvas.draw_rectangle(_LEFT, baseline - 10, _RIGHT - _LEFT, 34, "#E6F0F4")
    canvas.draw_text(_LEFT + 10, baseline + 12, total_label, _EMPHASIS)
    canvas.draw_text(_RIGHT - 10, baseline + 12, total, _EMPHASIS, "right")


def _draw_letter(canvas: PdfCanvas, bill: Bill) -> None:
    paragraph = (
        f"Adalah disahkan bahawa {bill.patient_name} telah menerima rawatan sebagai pesakit luar "
        f"di {bill.provider_name} pada {bill.treatment_date:%d/%m/%Y}. Rawatan dan ubat yang "
        "disenaraikan dalam invois adalah perlu dari segi perubatan."
    )
    for index, line in enumerate(textwrap.wrap(paragraph, 60)):
        canvas.draw_text(_LEFT, 240 + index * 19, line, _BODY)
    canvas.draw_text(_LEFT, 380, "Dr. Shalini a/p Ramasamy", _EMPHASIS)
    canvas.draw_text(_LEFT, 396, "Pakar Perunding", _LABEL)
