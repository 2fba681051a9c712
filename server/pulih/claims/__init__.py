"""Claims: drafts, the workflow, documents and review."""
