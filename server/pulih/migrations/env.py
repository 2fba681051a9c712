"""Alembic environment. `pulih.migrator` supplies the connection and its transaction."""

from alembic import context

from pulih.migrator import load_metadata

context.configure(
    connection=context.config.attributes["connection"],
    target_metadata=load_metadata(),
    user_module_prefix="sqlmodel.",
)
context.run_migrations()
