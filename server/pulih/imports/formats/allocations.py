"""The columns of an allocations file."""

from pulih.fields.numbers import parse_limit_sen, parse_year
from pulih.imports.columns import MEMBER_NO_COLUMN, Column

ALLOCATION_COLUMNS = (
    MEMBER_NO_COLUMN,
    Column(
        "year",
        parse_year,
        headings="allocation year, tahun, tahun peruntukan, tahun kelayakan",
        # "Tahun (Lantikan)" is the year of appointment.
        heading_qualifiers="yyyy, tttt, calendar, current, kalendar, semasa",
        is_required=True,
    ),
    Column(
        "limit_rm",
        parse_limit_sen,
        headings="""
            limit, yearly limit, annual limit, allocation, allocation rm, yearly allocation,
            annual allocation, entitlement, peruntukan, peruntukan rm, peruntukan tahunan,
            jumlah peruntukan, kelayakan, kelayakan rm, kelayakan tahunan, had, had rm,
            had tahunan, had kelayakan, had peruntukan, had tuntutan
        """,
        generic_headings="amount, amaun, jumlah, rm",
        # "Limit (sen)", "Had (Bulanan)" and "Jumlah (Dituntut)" are not yearly limits in ringgit.
        heading_qualifiers="""
            myr, ringgit, malaysia, in, dalam, per, year, annum, tahun, setahun, medical, perubatan
        """,
        is_required=True,
        is_amount=True,
    ),
)
