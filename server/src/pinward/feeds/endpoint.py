"""The address of a feed and the headers that it requires."""

import re
from collections.abc import Iterable

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, ValidationError

from pinward.errors import describe_validation_error
from pinward.feeds.errors import FeedError

HEADER_PATTERN = re.compile(r" *([\w!#$%&'*+.^`|~-]+) *: *([!-~][ -~]*?) *", re.ASCII)


class FeedEndpoint(BaseModel):
    """Both fields can hold an API key, so `repr` omits them; show `host` instead."""

    model_config = ConfigDict(frozen=True, hide_input_in_errors=True)

    url: HttpUrl = Field(repr=False)
    headers: dict[str, str] = Field(default_factory=dict, repr=False)

    @property
    def host(self) -> str:
        return str(self.url.host)


def parse_endpoint(url: str, header_lines: Iterable[str] = ()) -> FeedEndpoint:
    """Build an endpoint from a URL and 'Name: value' lines, as given on a command line."""
    headers = {}
    for position, line in enumerate(header_lines, start=1):
        match = HEADER_PATTERN.fullmatch(line)
        if match is None:
            raise FeedError(f"header {position} must be 'Name: value' in printable ASCII")
        headers[match[1]] = match[2]
    try:
        return FeedEndpoint.model_validate({"url": url, "headers": headers})
    except ValidationError as error:
        raise FeedError(describe_validation_error(error)) from None
