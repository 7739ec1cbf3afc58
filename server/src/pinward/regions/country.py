"""The country of a region, derived from its time zone."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from pinward.errors import DataImportError
from pinward.regions.time_zones import read_tzdata_table

LEFT_HAND_TRAFFIC_CODES = (
    "AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GS GY HK ID IE IM IN JE JM JP KE "
    "KI KN KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ TC TH "
    "TK TL TO TT TV TZ UG VC VG VI WS ZA ZM ZW"
)
HOUSE_NUMBER_FIRST_CODES = (
    "AE AU BB BD BS CA DZ EG FR GB GF GG GH GI GP HK IE IM IN JE JM KE LK LU MA MC MQ MT MY NC NG "
    "NZ PH PK PR RE SA SG SN TH TN TT UG US VN ZA ZM ZW"
)


@dataclass(frozen=True)
class Country:
    iso_code: str
    name: str

    @property
    def drives_on_right(self) -> bool:
        return self.iso_code not in LEFT_HAND_TRAFFIC_CODES.split()

    @property
    def writes_house_number_first(self) -> bool:
        return self.iso_code in HOUSE_NUMBER_FIRST_CODES.split()


def find_country(time_zone: ZoneInfo) -> Country | None:
    """Return None for UTC and for legacy aliases such as US/Eastern."""
    names_by_code = {row[0]: row[1] for row in read_tzdata_table("iso3166.tab")}
    for iso_code, _coordinates, zone_name, *_comment in read_tzdata_table("zone.tab"):
        if zone_name == time_zone.key:
            return Country(iso_code, names_by_code[iso_code])
    return None


def require_country(time_zone: ZoneInfo) -> Country:
    country = find_country(time_zone)
    if country is None:
        raise DataImportError(
            f"Time zone {time_zone.key} names no country, so the driving side is unknown. "
            f"Pass the country's own zone, such as America/New_York, or pass --boundary."
        )
    return country
