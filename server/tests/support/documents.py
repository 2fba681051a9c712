"""Builds small document files."""

from io import BytesIO
from itertools import count

from PIL import Image, ImageDraw

_receipt_numbers = count(1)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    image = Image.open(BytesIO(content))
    image.load()
    return image


def build_receipt():
    """Return a JPEG that differs from every earlier one, so that it is no possible duplicate."""
    image = Image.new("L", (160, 16), "white")
    for bit_index, bit in enumerate(f"{next(_receipt_numbers):020b}"):
        if bit == "1":
            ImageDraw.Draw(image).rectangle((bit_index * 8, 0, bit_index * 8 + 7, 15), "black")
    return encode_image(image)


def build_pdf(page_colors=("white",)):
    first_page, *other_pages = [Image.new("RGB", (30, 40), color) for color in page_colors]
    return encode_image(first_page, "PDF", save_all=True, append_images=other_pages)


def build_password_protected_pdf():
    """Add a standard security handler whose user password is not the empty string."""
    digest = b"<" + b"ab" * 32 + b">"
    handler = b"/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O %b /U %b >>" % (digest, digest)
    return build_pdf().replace(b"/Root", handler + b" /Root")
