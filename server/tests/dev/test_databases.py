import pytest

from dev.databases import drop_scratch_database
from pulih.errors import ConfigurationError


def test_only_scratch_database_can_be_dropped(closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/pulih_dev"

    with pytest.raises(ConfigurationError, match="database=pulih_dev is not dropped"):
        drop_scratch_database(database_url)
