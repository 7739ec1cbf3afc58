"""The invented transit lines of the sample region. Positions follow OpenStreetMap's streets."""

from typing import NamedTuple

from pinward.geometry import LatLon

STOPS: dict[str, LatLon] = {
    "Aleksanterinkatu": (60.16892, 24.94676),
    "Elielinaukio": (60.17158, 24.93941),
    "Erottaja": (60.16612, 24.94215),
    "Esplanadi": (60.16717, 24.94847),
    "Eteläranta": (60.16523, 24.95255),
    "Finlandia-talo": (60.17653, 24.93821),
    "Fredrikinkatu": (60.16467, 24.93788),
    "Hakaniemen metroasema": (60.17880, 24.95060),
    "Hakaniemi": (60.17850, 24.95010),
    "Helsingin päärautatieasema": (60.17132, 24.94146),
    "Helsingin yliopisto": (60.17276, 24.94860),
    "Kaisaniemen laituri": (60.17706, 24.94230),
    "Kaisaniemenkatu": (60.17169, 24.94745),
    "Kaisaniemenpuisto": (60.17359, 24.94950),
    "Kamppi": (60.16895, 24.93580),
    "Kansallisarkisto": (60.17209, 24.95330),
    "Kasarmitori": (60.16519, 24.94978),
    "Kauppatori": (60.16738, 24.95170),
    "Kolmikulma": (60.16500, 24.94390),
    "Lasipalatsi": (60.17044, 24.93765),
    "Linnunlaulu": (60.17864, 24.93885),
    "Lönnrotinkatu": (60.16619, 24.93789),
    "Mikonkatu": (60.17011, 24.94533),
    "Oodi": (60.17380, 24.93876),
    "Rauhankatu": (60.17148, 24.95077),
    "Rautatieasema": (60.17040, 24.94125),
    "Rautatientori": (60.17050, 24.93995),
    "Senaatintori": (60.16901, 24.95039),
    "Siltasaaren laituri": (60.17752, 24.94564),
    "Siltavuoren laituri": (60.17618, 24.95258),
    "Snellmaninkatu": (60.17408, 24.95207),
    "Vanha kirkkopuisto": (60.16705, 24.94032),
    "Yliopistonkatu": (60.16989, 24.94924),
    "Ylioppilastalo": (60.16779, 24.94165),
}


class SampleLine(NamedTuple):
    name: str
    route_type: int
    color: str
    headway_minutes: int
    path: list[str | LatLon]
    """Stop names, and the bends between the stops."""


TRAM, SUBWAY, TRAIN, BUS, FERRY = range(5)

# The formatter would put each point on a line of its own.
# fmt: off
LINES = [
    SampleLine("3", TRAM, "00804F", 4, [
        "Fredrikinkatu", "Erottaja", (60.16660, 24.94340), "Ylioppilastalo", (60.16988, 24.93851),
        (60.17037, 24.93975), "Rautatieasema", (60.17046, 24.94416), (60.17062, 24.94507),
        (60.17102, 24.94639), (60.17143, 24.94733), "Kaisaniemenkatu", (60.17207, 24.94775),
        "Kaisaniemenpuisto", (60.17449, 24.95033), (60.17796, 24.95005), "Hakaniemi",
    ]),
    SampleLine("2", TRAM, "00804F", 4, [
        "Lasipalatsi", (60.16845, 24.94079), (60.16882, 24.94173), "Aleksanterinkatu",
        "Senaatintori", (60.16902, 24.95097), (60.16742, 24.95122), "Kauppatori",
        (60.16742, 24.95225), "Eteläranta",
    ]),
    SampleLine("7", TRAM, "00804F", 5, [
        "Kolmikulma", (60.16640, 24.94375), "Ylioppilastalo", (60.16845, 24.94079),
        (60.16882, 24.94173), (60.16890, 24.94555), "Mikonkatu", (60.17062, 24.94507),
        (60.17102, 24.94639), (60.17143, 24.94733), "Kaisaniemenkatu", (60.17207, 24.94775),
        "Kaisaniemenpuisto", (60.17403, 24.95010), "Snellmaninkatu", (60.17408, 24.95305),
        "Kansallisarkisto",
    ]),
    SampleLine("M1", SUBWAY, "CA4000", 3, [
        "Kamppi", "Rautatientori", (60.17130, 24.94500), "Helsingin yliopisto",
        (60.17500, 24.95050), "Hakaniemen metroasema",
    ]),
    SampleLine("21", BUS, "0074BF", 5, [
        "Lönnrotinkatu", "Vanha kirkkopuisto", (60.16755, 24.94193), (60.16664, 24.94354),
        (60.16705, 24.94490), "Esplanadi", (60.16721, 24.94953), "Kasarmitori",
    ]),
    SampleLine("55", BUS, "0074BF", 5, [
        "Finlandia-talo", (60.17449, 24.93860), "Oodi", (60.17216, 24.93900), "Elielinaukio",
        (60.17046, 24.93957), "Rautatieasema", (60.17046, 24.94416), (60.17062, 24.94507),
        "Mikonkatu", (60.16979, 24.94540), "Yliopistonkatu", (60.16993, 24.95097), "Rauhankatu",
    ]),
    SampleLine("P", TRAIN, "8C4799", 5, [
        "Helsingin päärautatieasema", (60.17504, 24.94118), (60.17641, 24.94069), "Linnunlaulu",
    ]),
    SampleLine("19", FERRY, "007A97", 6, [
        "Kaisaniemen laituri", (60.17703, 24.94416), "Siltasaaren laituri", (60.17653, 24.94787),
        (60.17638, 24.95134), "Siltavuoren laituri",
    ]),
]
# fmt: on
