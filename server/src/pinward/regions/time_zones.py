"""The tables of the IANA time zone database, which zoneinfo does not expose."""

from importlib.resources import files
from zoneinfo import ZoneInfo


def read_tzdata_table(file_name: str, separator: str = "\t") -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text("utf-8").splitlines()
    return [line.split(separator) for line in lines if not line.startswith("#")]


def find_canonical_name(time_zone: ZoneInfo) -> str:
    """Follow a link, such as that from Europe/Zagreb to Europe/Belgrade."""
    targets = {row[2]: row[1] for row in read_tzdata_table("tzdata.zi", " ") if row[0] == "L"}
    return targets.get(time_zone.key, time_zone.key)
