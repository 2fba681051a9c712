"""The columns of a staff file."""

import re
from collections.abc import Collection

from pulih.enums import Locale, Role
from pulih.fields.numbers import parse_year
from pulih.fields.text import parse_email, parse_name, parse_staff_category
from pulih.imports.columns import KEEP_STORED_VALUE, MEMBER_NO_COLUMN, Column
from pulih.imports.keywords import NO_SPELLINGS, YES_SPELLINGS, Vocabulary

_ROLES = Vocabulary(
    {
        Role.MEMBER: "member, staff, employee, none, ahli, staf, kakitangan",
        Role.VERIFIER: "verifier, pengesah, pegawai pengesah",
        Role.APPROVER: "approver, pelulus, pegawai pelulus",
    },
    "imports.problems.invalid_role",
)
_LOCALES = Vocabulary(
    {
        Locale.MS: "ms, ms-my, bm, malay, melayu, bahasa melayu, bahasa malaysia",
        Locale.EN: "en, en-my, en-gb, en-us, eng, bi, english, inggeris, bahasa inggeris",
    },
    "imports.problems.invalid_locale",
)
_ACTIVE_FLAGS = Vocabulary(
    {
        True: f"{YES_SPELLINGS}, active, aktif, berkhidmat",
        False: f"""
            {NO_SPELLINGS}, inactive, not active, resigned, retired, terminated, tidak aktif,
            berhenti, bersara, tamat perkhidmatan
        """,
        # A "Status" column as often holds the type of appointment or the marital status.
        KEEP_STORED_VALUE: """
            permanent, contract, temporary, probation, confirmed, full time, part time, single,
            married, divorced, widowed, tetap, kontrak, sementara, sambilan, percubaan, bujang,
            berkahwin, kahwin, duda, janda, balu
        """,
    },
    "imports.problems.invalid_flag",
)
_ROLE_SEPARATOR = re.compile(r"[,;/|&+\n]|\b(?:and|dan)\b", re.IGNORECASE)


def normalize_roles(roles: Collection[Role]) -> tuple[Role, ...]:
    """Return `roles` and the member role, in the order of the Role enum."""
    return tuple(role for role in Role if role in roles or role is Role.MEMBER)


def parse_roles(text: str) -> tuple[Role, ...]:
    words = filter(str.strip, _ROLE_SEPARATOR.split(text))
    return normalize_roles([_ROLES.parse_keyword(word) for word in words])


STAFF_COLUMNS = (
    MEMBER_NO_COLUMN,
    Column(
        "name",
        parse_name,
        headings="""
            full name, staff name, employee name, member name, nama, nama penuh, nama staf,
            nama pekerja, nama kakitangan, nama ahli, nama pegawai
        """,
        is_required=True,
    ),
    Column(
        "email",
        parse_email,
        headings="""
            email address, work email, staff email, employee email, company email, office email,
            official email, emel, alamat emel, alamat email, emel rasmi, emel staf, emel pejabat,
            mel elektronik
        """,
        # "Email (Supervisor)" would send the invitation to someone else.
        heading_qualifiers="e-mail, e-mel, personal, primary, login, kerja, peribadi, utama, aktif",
        is_required=True,
    ),
    Column(
        "staff_category",
        parse_staff_category,
        headings="""
            category, employee category, kategori, kategori staf, kategori pekerja,
            kategori kakitangan, kategori jawatan
        """,
        generic_headings="grade, staff group, gred, kumpulan, kumpulan perkhidmatan",
        is_required=True,
    ),
    Column("roles", parse_roles, headings="role, peranan", blank_value=(Role.MEMBER,)),
    Column(
        "card_valid_year",
        parse_year,
        headings="""
            card year, valid year, validity year, card validity year, tahun kad, tahun sah,
            tahun sah kad, tahun kad sah, tahun sah laku, tahun sah laku kad
        """,
        blank_value=KEEP_STORED_VALUE,
    ),
    Column(
        "locale",
        _LOCALES.parse_keyword,
        headings="language, preferred language, bahasa, bahasa pilihan",
        blank_value=KEEP_STORED_VALUE,
    ),
    Column(
        "is_active",
        _ACTIVE_FLAGS.parse_keyword,
        headings="active, aktif, status aktif",
        generic_headings="""
            status, staff status, employee status, employment status, status staf, status pekerja,
            status perkhidmatan
        """,
        blank_value=KEEP_STORED_VALUE,
    ),
)
