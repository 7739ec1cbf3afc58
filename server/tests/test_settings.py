import pytest


def test_missing_setting_is_reported_by_its_variable_name(run_command):
    result = run_command("list-regions", env={"PINWARD_DATA_DIRECTORY": None})

    assert result.output == "Error: Environment variable PINWARD_DATA_DIRECTORY: Field required\n"


def test_smtp_host_requires_the_feedback_addresses(run_command):
    result = run_command("list-regions", env={"PINWARD_SMTP_HOST": "127.0.0.1"})

    assert "PINWARD_FEEDBACK_RECIPIENT" in result.output


@pytest.mark.parametrize(
    ("variable", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_malformed_url_is_reported_without_its_password(run_command, variable, scheme):
    result = run_command("list-regions", env={variable: f"{scheme}://user:secret"})

    assert result.output.startswith(f"Error: Environment variable {variable}")
    assert "secret" not in result.output


def test_smtp_password_that_smtplib_cannot_send_is_reported(run_command):
    result = run_command("list-regions", env={"PINWARD_SMTP_PASSWORD": "pässword"})

    assert "PINWARD_SMTP_PASSWORD" in result.output
