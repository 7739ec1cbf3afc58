from concurrent.futures import ThreadPoolExecutor

from pinward.rate_limits.key_secret import SECRET_FILE_NAME, load_key_secret


def test_concurrent_first_loads_agree_on_one_secret(data_directory):
    with ThreadPoolExecutor(8) as executor:
        secrets = set(executor.map(load_key_secret, [data_directory] * 8))

    assert len(secrets) == 1


def test_each_data_directory_has_its_own_secret(tmp_path):
    assert load_key_secret(tmp_path / "first") != load_key_secret(tmp_path / "second")


def test_only_the_owner_can_read_the_secret(data_directory):
    load_key_secret(data_directory)

    assert (data_directory / SECRET_FILE_NAME).stat().st_mode & 0o777 == 0o600
