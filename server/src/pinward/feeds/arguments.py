"""Command-line arguments that all feed commands share."""

from typing import Annotated

import typer

from pinward.errors import DataImportError
from pinward.regions.region import Region
from pinward.resources import load_resources


def parse_region(name: str) -> Region:
    region = load_resources().regions.find_region(name)
    if region is None:
        raise DataImportError(f"No region is named {name!r}")
    return region


RegionArgument = Annotated[Region, typer.Argument(parser=parse_region, metavar="REGION")]
HeadersOption = Annotated[
    list[str] | None, typer.Option("--header", help="'Name: value'. Repeatable.")
]
