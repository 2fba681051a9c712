"""The columns, headings and vocabularies of each kind of file."""
