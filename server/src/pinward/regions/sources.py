"""Resolution of an import's inputs, each a file path or a URL, to local files."""

from collections.abc import Callable
from pathlib import Path, PurePosixPath
from tempfile import mkdtemp

import httpx

from pinward.errors import DataImportError

READ_TIMEOUT_SECONDS = 60


def resolve_source(
    source: str, download_directory: Path, report_progress: Callable[[str], None]
) -> Path:
    """Return the path of `source`, downloading it first if it is a URL."""
    if not source.lower().startswith(("http://", "https://")):
        path = Path(source).expanduser()
        if not path.exists():
            raise DataImportError(f"{source} does not exist")
        return path
    try:
        url = httpx.URL(source)
    except httpx.InvalidURL as error:
        raise DataImportError(f"Invalid URL: {error}") from error
    # Error messages quote the file's name, and two agencies can both publish a gtfs.zip.
    path = Path(mkdtemp(dir=download_directory), PurePosixPath(url.path).name or url.host)
    report_progress(f"Downloading {path.name}")
    _download_file(url, path)
    return path


def _download_file(url: httpx.URL, path: Path) -> None:
    # The full URL is not quoted because it can hold an API key.
    failure = f"Downloading {path.name} from {url.host} failed"
    try:
        with httpx.stream("GET", url, follow_redirects=True, timeout=READ_TIMEOUT_SECONDS) as reply:
            if not reply.is_success:
                raise DataImportError(f"{failure}: HTTP {reply.status_code}")
            with path.open("wb") as file:
                file.writelines(reply.iter_bytes())
    except httpx.RequestError as error:
        raise DataImportError(f"{failure}: {error}") from error
