from tests.geocoding.geocode_requests import post_reverse_geocode


def build_import_command(osm, name="town", time_zone="Europe/Helsinki"):
    return ["import-region", name, "--osm", osm, "--timezone", time_zone]


def test_import_downloads_a_url_without_a_suffix(run_command, feed_server, town_osm_path, client):
    url = feed_server.publish("/export?id=7", town_osm_path.read_bytes())

    result = run_command(build_import_command(url))

    assert result.output.startswith("Downloading export\nReading export\n")
    assert post_reverse_geocode(client).json()["street"] == "Main Street"


def test_failed_download_is_reported_without_the_urls_query(run_command, feed_server):
    url = feed_server.publish("/town.osm.pbf?key=secret", status=403)

    result = run_command(build_import_command(url))

    assert result.exit_code == 1
    assert result.output.endswith("Downloading town.osm.pbf from 127.0.0.1 failed: HTTP 403\n")


def test_invalid_name_is_refused_before_any_download(run_command, feed_server):
    url = feed_server.publish("/town.osm.pbf")

    result = run_command(build_import_command(url, name="My Town"))

    assert result.output.startswith("Error: A region name must be")


def test_missing_file_is_reported(run_command):
    result = run_command(build_import_command("missing.osm.pbf"))

    assert (result.exit_code, result.output) == (1, "Error: missing.osm.pbf does not exist\n")


def test_unknown_time_zone_is_reported(run_command):
    result = run_command(build_import_command("town.osm.pbf", time_zone="Helsinki"))

    assert result.exit_code == 2
    assert "IANA" in result.output


def test_list_shows_each_region(run_command, town):
    row = run_command("list-regions").output.splitlines()[1]

    assert row.split()[:3] == ["town", "Europe/Helsinki", "2027-01-08"]


def test_removed_region_is_no_longer_listed(run_command, town):
    run_command("remove-region town")

    assert run_command("list-regions").output.startswith("No regions")


def test_removing_an_unknown_region_is_an_error(run_command):
    result = run_command("remove-region atlantis")

    assert (result.exit_code, result.output) == (1, "Error: No region is named 'atlantis'\n")
