"""Builders for the files that import tests read."""

import io

from openpyxl import Workbook


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_workbook(rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return workbook


def serialize_workbook(workbook):
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def list_problems(report):
    """Return each problem's row number, heading and the last part of its translation key."""
    return [
        (problem.row_number, problem.heading, problem.translation_key.rpartition(".")[2])
        for problem in report.problems
    ]
