"""Renders invented notices, dated around today, in the markup of the operator's page."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import NAMESPACE_URL, uuid5

from peron.feeds.notice_dates import MONTH_NAMES
from peron.notices.schemas import TrafficStatus


@dataclass(frozen=True)
class SampleNotice:
    """`periods` are day offsets from today; `body` may contain {start} and {end}."""

    lines: str
    periods: list[tuple[int, int]]
    body: str


DELAY_WARNING = "<p>Molimo putnike da računaju na dulje putovanje.</p>"

# None of these is both in force today and more severe than "info".
BACKGROUND_NOTICES = [
    SampleNotice(
        "Vrbovec - Križevci",
        [(-9, 15)],
        "<p>Zbog radova na kontaktnoj mreži <strong>od {start} do {end}</strong> vlakovi "
        "između Vrbovca i Križevaca voze usporeno, pa su moguća kašnjenja do 10 minuta.</p>",
    ),
    SampleNotice(
        "Knin - Drniš - Perković/Perković - Šibenik",
        [(5, 7), (12, 14)],
        "<p>Zbog radova na usjecima pruga će u dva navrata <strong>od {start} do {end}</strong> "
        f"biti zatvorena za promet. Putnike će prevoziti autobusi.</p>{DELAY_WARNING}",
    ),
    SampleNotice(
        "Pula - Vodnjan - Kanfanar",
        [(-12, -3)],
        "<p>Zbog radova na cestovnim prijelazima <strong>od {start} do {end}</strong> "
        "prijepodnevni vlakovi između Pule i Kanfanara su otkazani.</p>",
    ),
]

DISRUPTION_NOTICES = [
    SampleNotice(
        "Karlovac - Duga Resa - Ogulin",
        [(-4, 6)],
        "<p>Zbog radova na mostu preko Mrežnice pruga između <strong>Duge Rese i Oštarija od "
        "{start} do {end}</strong> zatvorena je za promet od 9.00 do 14.00 sati. Za to vrijeme "
        "između Karlovca i Ogulina voze autobusi.</p>"
        '<p>Pogledajte <a href="https://example.com/popis-vlakova.pdf">popis vlakova</a> na koje '
        "se izmjena odnosi.</p>"
        "<p><strong>Autobusi staju:</strong></p>"
        "<ul><li>Karlovac, ispred kolodvora</li><li>Duga Resa, na parkiralištu uz prugu</li>"
        "<li>Generalski Stol, kod pošte</li><li>Ogulin, ispred kolodvora</li></ul>"
        f'{DELAY_WARNING}<div class="d-none">podaci za tražilicu</div>',
    ),
    SampleNotice(
        "Vinkovci - Županja",
        [(-2, 11)],
        "<p>Zbog radova na zamjeni pragova <strong>od {start} do {end}</strong> između Vinkovaca "
        f"i Županje voze autobusi. Polaze ispred kolodvorskih zgrada.</p>{DELAY_WARNING}",
    ),
]

SUSPENSION_NOTICE = SampleNotice(
    "Moravice - Delnice - Fužine",
    [],
    "<p>Zbog odrona kod Delnica <strong>promet je obustavljen</strong> do daljnjega. "
    "Vlakovi čekaju u Moravicama i Fužinama.</p>",
)

NOTICES_BY_STATUS = {
    TrafficStatus.NORMAL: BACKGROUND_NOTICES,
    TrafficStatus.DISRUPTED: [*DISRUPTION_NOTICES, *BACKGROUND_NOTICES],
    TrafficStatus.SEVERE: [SUSPENSION_NOTICE, *DISRUPTION_NOTICES, *BACKGROUND_NOTICES],
}


def render_notices_page(traffic_status: TrafficStatus, today: date) -> str:
    items = "".join(_render_item(notice, today) for notice in NOTICES_BY_STATUS[traffic_status])
    return (
        '<!DOCTYPE html><html lang="hr"><head><meta charset="utf-8"><title>Radovi</title></head>'
        f'<body><div class="accordion" id="accordionRailwayWorks">{items}</div></body></html>'
    )


def _render_item(notice: SampleNotice, today: date) -> str:
    title, body = notice.lines, notice.body
    periods = [(today + timedelta(start), today + timedelta(end)) for start, end in notice.periods]
    if periods:
        title += f" ({' i '.join(_format_title_period(*period) for period in periods)})"
        body = body.format(
            start=_format_body_date(periods[0][0]), end=_format_body_date(periods[-1][1])
        )
    return f"""
<div class="accordion-item railway-works-accordion">
  <h2 class="accordion-header">
    <button class="accordion-button collapsed" type="button">
      <span class="accordion-button-text">{title}</span>
    </button>
  </h2>
  <div class="accordion-collapse collapse" id="collapse{uuid5(NAMESPACE_URL, notice.lines)}">
    <div class="accordion-body"><div class="text-container">{body}</div></div>
  </div>
</div>"""


def _format_title_period(start: date, end: date) -> str:
    start_month = "" if start.month == end.month else f"{start.month}."
    return f"{start.day}.{start_month} - {end.day}.{end.month}."


def _format_body_date(day: date) -> str:
    return f"{day.day}. {MONTH_NAMES[day.month - 1]} {day.year}."
