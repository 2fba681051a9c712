"""The sample accounts and claims of a development database."""
