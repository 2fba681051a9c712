"""Turns the bytes of a CSV or XLSX file into a table of text cells."""
