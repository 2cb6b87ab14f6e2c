"""Builds notices pages in the operator's markup."""

from uuid import UUID

BUSES = "<p>Zbog radova voze autobusi.</p>"


def get_notice_id(index):
    return str(UUID(int=index))


def build_item(title, body=BUSES, index=1):
    return (
        '<div class="railway-works-accordion">'
        f'<span class="accordion-button-text">{title}</span>'
        f'<div id="collapse{get_notice_id(index)}"><div class="text-container">{body}</div></div>'
        "</div>"
    )


def build_page(*items):
    return f'<div id="accordionRailwayWorks">{"".join(items)}</div>'.encode()
