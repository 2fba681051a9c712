"""The columns of a dependants file."""

import re
from datetime import date
from functools import partial

from pulih.fields.dates import parse_birth_date, parse_coverage_end_date
from pulih.fields.text import parse_name
from pulih.imports.columns import MEMBER_NO_COLUMN, Column
from pulih.imports.keywords import Vocabulary
from pulih.members.models import Relation

_RELATIONS = Vocabulary(
    {
        Relation.SPOUSE: "spouse, husband, wife, pasangan, suami, isteri, suami/isteri",
        Relation.CHILD: """
            child, son, daughter, stepchild, stepson, stepdaughter, adopted child, anak,
            anak lelaki, anak perempuan, anak (l), anak (p), anak kandung, anak tiri, anak angkat,
            anak oku
        """,
    },
    "imports.problems.invalid_relation",
)
# As in "Anak 2", "Anak ke-2" and "Isteri Kedua".
_ORDINAL = re.compile(r"(ke-?)?\d+|\b(pertama|kedua|ketiga|keempat|kelima)\b", re.IGNORECASE)
# "Tarikh Lahir (Staf)" and "End Date (Contract)" are the staff member's dates.
_DATE_QUALIFIERS = (
    "d, dd, m, mm, mmm, yy, yyyy, day, month, year, hh, bb, tt, tttt, hari, bulan, tahun"
)


def parse_relation(text: str) -> Relation:
    return _RELATIONS.parse_keyword(_ORDINAL.sub("", text))


def build_dependant_columns(today: date) -> tuple[Column, ...]:
    """`today` fixes the century of a two-digit year."""
    return (
        MEMBER_NO_COLUMN,
        Column(
            "name",
            parse_name,
            headings="""
                dependant, dependent, dependant name, dependent name, name of dependant,
                name of dependent, family member, family member name, spouse name, child name,
                nama tanggungan, nama penuh tanggungan, nama ahli keluarga, ahli keluarga,
                nama pasangan, nama anak
            """,
            # Beside "Nama Tanggungan", a plain "Nama" is the staff member's name.
            generic_headings="name, full name, nama, nama penuh, tanggungan",
            is_required=True,
        ),
        Column(
            "relation",
            parse_relation,
            headings="relationship, hubungan, pertalian, hubungan keluarga",
            is_required=True,
        ),
        Column(
            "birth_date",
            partial(parse_birth_date, today=today),
            headings="""
                dependant date of birth, dependent date of birth, dependant dob, dependent dob,
                dependant birth date, dependent birth date, tarikh lahir tanggungan
            """,
            generic_headings="""
                birth date, date of birth, dob, birthday, tarikh lahir, tkh lahir, t lahir,
                tarikh kelahiran
            """,
            heading_qualifiers=_DATE_QUALIFIERS,
            is_date=True,
            is_required=True,
        ),
        Column(
            "coverage_end_date",
            partial(parse_coverage_end_date, today=today),
            headings="""
                coverage end, coverage ends, covered until, tamat perlindungan,
                tarikh tamat perlindungan, tarikh akhir perlindungan
            """,
            generic_headings="end date, expiry date, tarikh tamat",
            heading_qualifiers=_DATE_QUALIFIERS,
            is_date=True,
        ),
    )
