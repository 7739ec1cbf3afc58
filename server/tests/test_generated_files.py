import json
import sys
from pathlib import Path

from alembic import command
from typer.testing import CliRunner

from dev.database import create_alembic_config
from pinward import cli

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def test_committed_openapi_document_is_current(tmp_path):
    output_path = tmp_path / "openapi.json"

    CliRunner().invoke(cli.app, ["openapi", str(output_path)], catch_exceptions=False)

    assert json.loads(OPENAPI_PATH.read_bytes()) == json.loads(output_path.read_bytes()), (
        "Run `poetry -C server run pinward openapi`"
    )


def test_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out
