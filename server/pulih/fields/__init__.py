"""Rules for single values, shared by the back office forms and the importer."""
