"""The back office: server-rendered pages for administrators."""
