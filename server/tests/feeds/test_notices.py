import pytest

from peron.feeds.errors import FeedError
from peron.feeds.notices import FeedLink, parse_line_names, parse_notices_page, remove_title_dates
from tests.notices.pages import build_item, build_page, get_notice_id

PAGE_URL = "https://railway.test/hr/informacije?type=works"


def parse_body(body, title="Knin - Split"):
    [notice] = parse_notices_page(build_page(build_item(title, body)), PAGE_URL)
    return notice


def test_notice_id_is_the_uuid_of_the_panel():
    assert parse_body("<p>Tekst</p>").id == get_notice_id(1)


def test_body_becomes_plain_paragraphs_and_list_lines():
    notice = parse_body(
        "<p>\N{ZERO WIDTH SPACE}Pruga <strong>je\n zatvorena</strong>.</p><p>&nbsp;</p>"
        "<ul>\n<li>Knin:<br>ispred zgrade</li>\n<li>Split</li></ul><p>Hvala\0.</p>"
    )

    assert notice.body == "Pruga je zatvorena.\n\n• Knin:\nispred zgrade\n• Split\n\nHvala."


def test_body_omits_hidden_blocks_scripts_and_comments():
    notice = parse_body('<p>Tekst</p><div class="d-none">a</div><script>b()</script><!-- c -->')

    assert notice.body == "Tekst"


def test_escaped_markup_stays_text():
    assert parse_body("<p>&lt;b&gt;Knin&lt;/b&gt;</p>").body == "<b>Knin</b>"


def test_links_are_absolute_and_limited_to_https():
    hrefs = ["/popis.pdf", "", "http://railway.test/a", "javascript:print()", "https://[broken"]

    notice = parse_body("".join(f'<a href="{href}">popis</a>' for href in hrefs))

    assert notice.links == [FeedLink("popis", "https://railway.test/popis.pdf")]


def test_notice_without_a_title_takes_its_first_paragraph():
    assert parse_body("<p>Prvi</p><p>Drugi</p>", title="").title == "Prvi"


def test_one_broken_item_is_skipped():
    page = build_page('<div class="railway-works-accordion"></div>', build_item("Knin - Split"))

    assert [notice.title for notice in parse_notices_page(page, PAGE_URL)] == ["Knin - Split"]


@pytest.mark.parametrize(
    "page",
    [
        b"",
        b"<html><body>Stranica nije dostupna</body></html>",
        b"\xff\xfe\x00\x01",
        build_page(),
        build_page(build_item("Knin - Split")).replace(b"text-container", b"content"),
    ],
)
def test_page_without_a_readable_notice_is_an_error(page):
    with pytest.raises(FeedError, match="no readable notice"):
        parse_notices_page(page, PAGE_URL)


def test_parse_line_names_splits_lines_and_keeps_hyphenated_names():
    assert parse_line_names("Nova Kapela-Batrina - Pleternica/Zagreb - Split (28.10.)") == [
        ["Nova Kapela-Batrina", "Pleternica"],
        ["Zagreb", "Split"],
    ]


def test_remove_title_dates_keeps_other_parentheses():
    assert remove_title_dates("Knin (kolodvor) (2. - 6.11.)") == "Knin (kolodvor)"


def test_markup_that_the_parser_rejects_raises_feed_error():
    with pytest.raises(FeedError, match="the notices page"):
        parse_notices_page(b"<![unknown section]>", "https://feeds.test/notices")
