"""Streaming access to DATEX II documents. Namespaces differ by version, so they are ignored."""

import io
from collections.abc import Iterator

from lxml import etree

from pinward.feeds.errors import FeedError

XSI_TYPE = "{http://www.w3.org/2001/XMLSchema-instance}type"
PUBLICATION_TAGS = ("payloadPublication", "payload")


def iterate_records(
    content: bytes, publication_type: str, *record_tags: str
) -> Iterator[etree.Element]:
    """Yield the elements named `record_tags`, releasing each when the next is requested.

    Raises FeedError unless the document is a publication of `publication_type`.
    """
    found_type = None
    for element in _iterate_elements(content, *record_tags, *PUBLICATION_TAGS):
        if etree.QName(element).localname in record_tags:
            yield element
        elif found_type != publication_type:
            found_type = element.get(XSI_TYPE, "").rpartition(":")[2]
    if found_type != publication_type:
        found = _describe_publication(content, found_type)
        raise FeedError(f"expected a DATEX II {publication_type}, got {found}")


def find_descendants(element: etree.Element, *tags: str) -> Iterator[etree.Element]:
    return element.iterdescendants([f"{{*}}{tag}" for tag in tags])


def find_text(element: etree.Element, tag: str) -> str:
    """Return the text of the first descendant named `tag`, or '' when there is none."""
    found = next(find_descendants(element, tag), None)
    return "" if found is None else (found.text or "").strip()


def _iterate_elements(content: bytes, *tags: str) -> Iterator[etree.Element]:
    events = etree.iterparse(
        io.BytesIO(content),
        tag=[f"{{*}}{tag}" for tag in tags],
        resolve_entities=False,
        remove_comments=True,
    )
    try:
        for _, element in events:
            yield element
            element.clear()
    except etree.XMLSyntaxError as error:
        raise FeedError(f"the feed is not valid XML: {error.msg}") from error


def _describe_publication(content: bytes, publication_type: str | None) -> str:
    if publication_type != "SituationPublication":
        return publication_type or "a document without a publication"
    latitudes = [
        find_text(record, "latitude") or find_text(record, "posList")
        for record in _iterate_elements(content, "situationRecord")
    ]
    return (
        f"a SituationPublication, which holds no measured speeds "
        f"({latitudes.count('')} of {len(latitudes)} situation records have no coordinates)"
    )
