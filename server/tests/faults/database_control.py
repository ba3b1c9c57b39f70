"""Injects faults into one test database, and inspects it."""

from contextlib import contextmanager

from psycopg.sql import SQL, Identifier

from tests.faults.waiting import wait_until
from tests.support.databases import run_admin_statement

# A deferred trigger runs inside COMMIT, where it waits for the test's advisory lock.
CREATE_COMMIT_BARRIER = SQL("""
    CREATE FUNCTION wait_for_barrier() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER commit_barrier AFTER INSERT ON {} INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION wait_for_barrier();
    SELECT pg_advisory_lock(1);
""")
OTHER_CONNECTIONS = """
    pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()
"""


class DatabaseControl:
    def __init__(self, connection):
        self.connection = connection

    def get_value(self, statement):
        return self.connection.execute(statement).fetchone()[0]

    def count_rows(self, table_name):
        return self.get_value(SQL("SELECT count(*) FROM {}").format(Identifier(table_name)))

    def count_connections(self, condition="true"):
        # The view is otherwise frozen for the length of a transaction.
        self.connection.execute("SELECT pg_stat_clear_snapshot()")
        return self.get_value(f"SELECT count(*) FROM {OTHER_CONNECTIONS} AND {condition}")

    def wait_until_blocked(self, connection_count=1):
        wait_until(
            lambda: self.count_connections("wait_event_type = 'Lock'") >= connection_count,
            f"{connection_count} connections wait for a lock",
        )

    def drop_connections(self):
        """Terminate every other connection to this database, as a restart of PostgreSQL would."""
        self.connection.execute(f"SELECT pg_terminate_backend(pid, 30000) FROM {OTHER_CONNECTIONS}")

    @contextmanager
    def block_commits(self, table_name):
        """Hold each transaction that inserts into `table_name` in the middle of its COMMIT."""
        self.connection.execute(CREATE_COMMIT_BARRIER.format(Identifier(table_name)))
        try:
            yield
        finally:
            self.connection.execute("SELECT pg_advisory_unlock(1)")

    @contextmanager
    def lock_table(self, table_name, mode):
        """Queue the statements that conflict with `mode`. They all resume at the same moment."""
        with self.connection.transaction():
            self.connection.execute(f"LOCK TABLE {table_name} IN {mode} MODE")
            yield

    @contextmanager
    def cause_outage(self):
        self.alter_database(SQL("ALLOW_CONNECTIONS false"))

        def drop_remaining_connections():
            """A connection that was still starting is missed by the first attempt."""
            self.drop_connections()
            return self.count_connections() == 0

        wait_until(drop_remaining_connections, "every connection is dropped")
        yield
        self.alter_database(SQL("ALLOW_CONNECTIONS true"))

    @contextmanager
    def refuse_writes(self):
        """Behave as the standby that a client reaches during a failover."""
        self.alter_database(SQL("SET default_transaction_read_only = on"))
        self.drop_connections()
        yield
        self.alter_database(SQL("RESET default_transaction_read_only"))
        self.drop_connections()

    def alter_database(self, clause):
        name = Identifier(self.connection.info.dbname)
        run_admin_statement(SQL("ALTER DATABASE {} {}").format(name, clause))
