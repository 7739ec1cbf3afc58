"""Creation, activation and deletion of region versions.

A version's files and address rows are complete before the `current` link points to it, so one
rename switches both, and a killed import leaves only an unreferenced version behind.
"""

import re
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from pinward.errors import DataImportError
from pinward.files import flush_directory, lock_directory
from pinward.geocoding.importer import delete_addresses
from pinward.regions.registry import CURRENT_LINK_NAME
from pinward.resources import Resources

# The replaced version stays for requests in flight and for hosts that have not copied the new one.
PREVIOUS_LINK_NAME = "previous"
VERSION_PREFIX = "version-"
REGION_NAME_PATTERN = re.compile(r"[a-z0-9][a-z0-9-]{0,39}")


def parse_region_name(name: str) -> str:
    if not REGION_NAME_PATTERN.fullmatch(name):
        raise DataImportError(
            f"A region name must be 1 to 40 lowercase letters, digits and hyphens, got {name!r}"
        )
    return name


@contextmanager
def stage_version(resources: Resources, name: str) -> Iterator[Path]:
    """Yield an empty version directory and make it current if the block succeeds."""
    region_directory = resources.regions.directory / parse_region_name(name)
    with _lock_region(region_directory):
        _delete_unlinked_versions(resources, region_directory)
        version_directory = region_directory / f"{VERSION_PREFIX}{uuid4().hex[:12]}"
        version_directory.mkdir()
        try:
            yield version_directory
            _activate_version(version_directory)
        finally:
            _delete_unlinked_versions(resources, region_directory)


def delete_region(resources: Resources, name: str) -> None:
    """Delete the region's versions, addresses and feed settings, even if it cannot be served."""
    region_directory = resources.regions.directory / parse_region_name(name)
    if not region_directory.exists():
        raise DataImportError(f"No region is named {name!r}")
    with _lock_region(region_directory):
        delete_addresses(resources.engine, name, retained_versions=set())
        (region_directory / CURRENT_LINK_NAME).unlink(missing_ok=True)
        shutil.rmtree(region_directory)


@contextmanager
def _lock_region(region_directory: Path) -> Iterator[None]:
    try:
        with lock_directory(region_directory, is_blocking=False):
            yield
    except BlockingIOError as error:
        raise DataImportError(
            f"Another process is importing region {region_directory.name!r}"
        ) from error


def _activate_version(version_directory: Path) -> None:
    # Without fsync, a power failure could keep the new link and lose the files behind it.
    flush_directory(version_directory)
    current_link = version_directory.with_name(CURRENT_LINK_NAME)
    if current_link.is_symlink():
        _replace_link(current_link.with_name(PREVIOUS_LINK_NAME), current_link.readlink().name)
    _replace_link(current_link, version_directory.name)


def _replace_link(link: Path, target: str) -> None:
    temporary_link = link.with_suffix(".new")
    temporary_link.unlink(missing_ok=True)
    temporary_link.symlink_to(target)
    temporary_link.replace(link)


def _delete_unlinked_versions(resources: Resources, region_directory: Path) -> None:
    links = [region_directory / CURRENT_LINK_NAME, region_directory / PREVIOUS_LINK_NAME]
    retained_versions = {link.readlink().name for link in links if link.is_symlink()}
    for directory in region_directory.glob(f"{VERSION_PREFIX}*"):
        if directory.name not in retained_versions:
            shutil.rmtree(directory)
    delete_addresses(resources.engine, region_directory.name, retained_versions)
