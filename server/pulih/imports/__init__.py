"""Loads staff, dependants, allocations and centres from CSV and XLSX files."""
