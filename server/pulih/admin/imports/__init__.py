"""Pages that upload, preview and apply an import file."""
