"""The columns of a centres file."""

from pulih.centres import fields
from pulih.centres.models import CentreType
from pulih.imports.columns import KEEP_STORED_VALUE, Column
from pulih.imports.keywords import NO_SPELLINGS, YES_SPELLINGS, Vocabulary

_CENTRE_TYPES = Vocabulary(
    {
        CentreType.CLINIC: """
            clinic, gp, health clinic, medical clinic, specialist clinic, klinik, poliklinik,
            klinik kesihatan, klinik perubatan, klinik pakar, klinik desa, klinik komuniti
        """,
        CentreType.HOSPITAL: "hospital, specialist hospital, hospital pakar",
        CentreType.DENTAL: """
            dental, dentist, dental clinic, pergigian, gigi, klinik pergigian, klinik gigi
        """,
        CentreType.OPTICAL: """
            optical, optician, optometrist, optik, optikal, optometri, kedai optik,
            kedai cermin mata
        """,
    },
    "imports.problems.invalid_centre_type",
)
_PANEL_FLAGS = Vocabulary(
    {True: f"{YES_SPELLINGS}, panel", False: f"{NO_SPELLINGS}, non-panel, not panel, bukan panel"},
    "imports.problems.invalid_flag",
)

CENTRE_COLUMNS = (
    Column(
        "name",
        fields.parse_centre_name,
        headings="""
            centre name, center name, clinic name, facility name, provider name, nama, nama pusat,
            nama pusat rawatan, nama klinik, nama fasiliti
        """,
        is_required=True,
    ),
    Column(
        "type",
        _CENTRE_TYPES.parse_keyword,
        headings="""
            centre type, center type, facility category, jenis, jenis pusat, jenis pusat rawatan,
            kategori fasiliti
        """,
        # In the Ministry of Health's registry, "Jenis Fasiliti" subdivides "Kategori Fasiliti".
        generic_headings="category, facility type, kategori, jenis fasiliti, jenis klinik",
        is_required=True,
    ),
    Column("lat", fields.parse_latitude, "latitude, latitud, garis lintang", is_required=True),
    Column(
        "lng",
        fields.parse_longitude,
        headings="lon, long, longitude, longitud, garis bujur",
        is_required=True,
    ),
    Column(
        "centre_code",
        fields.parse_centre_code,
        headings="center code, clinic code, facility code, kod pusat, kod klinik, kod fasiliti",
        generic_headings="code, kod",
        blank_value=KEEP_STORED_VALUE,
    ),
    Column("address", fields.parse_address, "street address, alamat, alamat penuh"),
    Column("town", fields.parse_locality, "city, bandar, pekan"),
    Column("district", fields.parse_locality, "daerah, jajahan"),
    Column("postcode", fields.parse_postcode, "postal code, zip, zip code, poskod, kod pos"),
    Column("state", fields.parse_state, "negeri"),
    Column(
        "is_panel",
        _PANEL_FLAGS.parse_keyword,
        headings="panel, panel clinic, panel status, klinik panel, status panel",
        blank_value=False,
    ),
    Column(
        "phone",
        fields.parse_phone,
        headings="""
            phone no, phone number, telephone, tel, tel no, contact no, contact number, telefon,
            no telefon, nombor telefon, no tel
        """,
    ),
    Column(
        "hours",
        fields.parse_hours,
        headings="""
            opening hours, operating hours, business hours, waktu, waktu operasi, waktu buka,
            masa operasi, jam operasi
        """,
    ),
)
