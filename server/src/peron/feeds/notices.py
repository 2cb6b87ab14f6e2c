"""Parses the operator's HTML page of traffic notices."""

import re
from contextlib import suppress
from dataclasses import dataclass
from urllib.parse import urljoin, urlsplit

import structlog
from bs4 import BeautifulSoup, ParserRejectedMarkup, Tag

from peron.feeds.errors import FeedError
from peron.feeds.notice_dates import TITLE_DATES

logger = structlog.get_logger()

ITEM_SELECTOR = "#accordionRailwayWorks .railway-works-accordion"
ITEM_ID = re.compile(r"^collapse([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$")
PARAGRAPH_SELECTOR = "p, div, ul, ol, table, h1, h2, h3, h4, h5, h6"
INVISIBLE_CHARACTERS = re.compile("[\0\N{ZERO WIDTH SPACE}\N{ZERO WIDTH NO-BREAK SPACE}]")
STATION_SEPARATOR = re.compile(r" [-\N{EN DASH}] ")


@dataclass(frozen=True)
class FeedLink:
    text: str
    url: str


@dataclass(frozen=True)
class FeedNotice:
    id: str
    title: str
    body: str
    links: list[FeedLink]


def parse_notices_page(html: bytes, page_url: str) -> list[FeedNotice]:
    """Return the notices in page order. Raise FeedError when the page has none."""
    try:
        items = BeautifulSoup(html, "html.parser", from_encoding="utf-8").select(ITEM_SELECTOR)
    except ParserRejectedMarkup as error:
        raise FeedError("the notices page is not HTML") from error
    notices = [notice for item in items if (notice := _parse_item(item, page_url))]
    if not notices:
        raise FeedError(
            f"the notices page has no readable notice: item_count={len(items)} "
            f"for selector={ITEM_SELECTOR!r}"
        )
    if len(notices) < len(items):
        logger.warning("notice_items_skipped", skipped_count=len(items) - len(notices))
    return list({notice.id: notice for notice in notices}.values())


def remove_title_dates(title: str) -> str:
    return _normalize_text(TITLE_DATES.sub("", title)) or title


def parse_line_names(title: str) -> list[list[str]]:
    """Split `title` into lines, and each line into what should be station names."""
    return [STATION_SEPARATOR.split(line.strip()) for line in title.partition("(")[0].split("/")]


def _parse_item(item: Tag, page_url: str) -> FeedNotice | None:
    panel = item.find(id=ITEM_ID)
    container = item.select_one(".text-container")
    if panel is None or container is None:
        return None
    for hidden_block in container.select(".d-none"):
        hidden_block.decompose()
    links = _extract_links(container, page_url)
    body = _extract_paragraphs(container)
    title_element = item.select_one(".accordion-button-text")
    title = _normalize_text(title_element.get_text()) if title_element else ""
    if not title and not body:
        return None
    return FeedNotice(
        id=str(panel["id"]).removeprefix("collapse"),
        title=title or body.partition("\n")[0],
        body=body,
        links=links,
    )


def _extract_links(container: Tag, page_url: str) -> list[FeedLink]:
    links = []
    for anchor in container.select('a[href]:not([href=""])'):
        # urljoin raises ValueError for a malformed host.
        with suppress(ValueError):
            url = urljoin(page_url, _normalize_text(str(anchor["href"])))
            if urlsplit(url).scheme == "https":
                links.append(FeedLink(text=_normalize_text(anchor.get_text()) or url, url=url))
    return links


def _extract_paragraphs(container: Tag) -> str:
    """Return plain text with a blank line between paragraphs and one line for each list item."""
    # Line breaks in the HTML source are only whitespace.
    for text_node in list(container.strings):
        text_node.replace_with(re.sub(r"\s+", " ", text_node))
    for line_end in container.select("br, tr"):
        line_end.insert_after("\n")
    for cell in container.select("td, th"):
        cell.append(" ")
    for list_item in container.select("li"):
        list_item.insert(0, "\n\N{BULLET} ")
    for paragraph in container.select(f":is({PARAGRAPH_SELECTOR}):not(li *, td *)"):
        paragraph.insert_before("\n\n")
        paragraph.insert_after("\n\n")
    text = "\n".join(_normalize_text(line) for line in container.get_text().split("\n"))
    return re.sub(r"\n{3,}", "\n\n", text).strip()


def _normalize_text(text: str) -> str:
    return " ".join(INVISIBLE_CHARACTERS.sub("", text).split())
