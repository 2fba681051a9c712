from sqlalchemy import text

from pulih.migrator import list_revisions, load_metadata, open_connection

# Alembic's own comparison skips CHECK constraints and index predicates; the catalog has them.
SELECT_SCHEMA_DEFINITIONS = text("""
    SELECT relname, attname::text, concat_ws(' ', format_type(atttypid, atttypmod), attnotnull)
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relnamespace = current_schema()::regnamespace
        AND relkind = 'r' AND attnum > 0 AND NOT attisdropped
    UNION ALL
    SELECT conrelid::regclass::text, conname, pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = current_schema()::regnamespace
    UNION ALL
    SELECT tablename, indexname, replace(indexdef, schemaname || '.', '')
    FROM pg_indexes WHERE schemaname = current_schema()
""")


def read_schema_definitions(connection):
    rows = connection.execute(SELECT_SCHEMA_DEFINITIONS)
    return {tuple(row) for row in rows if row.relname != "alembic_version"}


def test_migrations_produce_the_schema_of_the_models(database_url):
    with open_connection(database_url) as connection:
        migrated_definitions = read_schema_definitions(connection)
        connection.exec_driver_sql("CREATE SCHEMA models; SET LOCAL search_path = models, public")
        load_metadata().create_all(connection, checkfirst=False)
        model_definitions = read_schema_definitions(connection)
        connection.rollback()

    assert migrated_definitions == model_definitions


def test_revisions_are_numbered_consecutively():
    revisions = list_revisions()

    assert revisions == [f"{number:04d}" for number in range(len(revisions), 0, -1)]
