"""File replacement that concurrent readers never observe half done."""

import tempfile
from pathlib import Path


def write_file_atomically(path: Path, content: bytes) -> None:
    """Replace `path` with `content`, creating its parents. The file mode is 0600."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.NamedTemporaryFile(dir=path.parent, delete_on_close=False) as temporary_file:
        temporary_file.write(content)
        temporary_file.close()
        Path(temporary_file.name).replace(path)
