import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildNotice, buildPeriod } from '../dev/fakeApi/noticeRoutes';
import { buildTrip } from '../dev/fakeApi/timetableRoutes';
import { buildTrain } from '../dev/fakeApi/trainRoutes';
import { advanceTime, device, launchApp, press, restartApp } from './support/app';

const BODY = 'Zbog radova na pruzi putnike prevoze autobusi.';
const LINK = { text: 'popis vlakova', url: 'https://example.com/popis.pdf' };
const EXPIRED_NOTICE = buildNotice('Pula', { periods: [buildPeriod('2026-10-25', '2026-10-26')] });

async function openNotices(notices, path = 'notices') {
  device.backend.notices.notices = notices;
  await launchApp(path);
}

function openNotice(overrides) {
  return openNotices([buildNotice('Knin', overrides)], 'notices/Knin');
}

function getRowLabels() {
  return screen.getAllByLabelText(/Replacement buses/).map(({ props }) => props.accessibilityLabel);
}

describe('list', () => {
  it('starts with the active notices', async () => {
    await openNotices([EXPIRED_NOTICE, buildNotice('Karlovac - Ogulin')]);

    expect(getRowLabels()).toEqual(['Karlovac – Ogulin, Replacement buses · until 30\u00A0Oct']);
  });

  it('lists expired notices last under "All"', async () => {
    await openNotices([EXPIRED_NOTICE, buildNotice('Knin')]);

    await press('All');

    expect(getRowLabels()).toEqual([
      'Knin, Replacement buses · until 30\u00A0Oct',
      'Pula, Replacement buses · ended 26\u00A0Oct',
    ]);
  });

  it('says in English that notices are in Croatian', async () => {
    await openNotices([buildNotice('Knin')]);

    expect(screen.getByText(/in Croatian only/)).toBeOnTheScreen();
  });

  it('opens at a given notice, even an expired one', async () => {
    await openNotices([buildNotice('Knin', { body: 'Drugo' }), EXPIRED_NOTICE], 'notices/Pula');

    expect(getRowLabels()[0]).toMatch(/^Pula/);
    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  it('says when the given notice is not listed', async () => {
    await openNotices([buildNotice('Knin')], 'notices/withdrawn');

    expect(screen.getByText(/^That notice isn't in the list/)).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('shows the text and the lines of a pressed notice', async () => {
    await openNotices([buildNotice('Knin')]);

    await press(/^Knin/);

    expect(screen.getByText(BODY)).toBeOnTheScreen();
    expect(screen.getByText('Karlovac – Rijeka')).toBeOnTheScreen();
  });

  it('shows each period of a validity with a gap', async () => {
    await openNotice({
      periods: [buildPeriod('2026-11-02', '2026-11-06'), buildPeriod('2026-11-09', '2026-11-12')],
    });

    expect(screen.getByText('Mon 2 Nov – Fri 6 Nov')).toBeOnTheScreen();
    expect(screen.getByText('Mon 9 Nov – Thu 12 Nov')).toBeOnTheScreen();
  });

  it('never renders markup as markup', async () => {
    const markup = '<b>Pozor</b> &amp; <a href="https://example.com">{{date}}</a>';

    await openNotice({ heading: '<h1>Knin', body: markup });

    expect(screen.getByText('<h1>Knin')).toBeOnTheScreen();
    expect(screen.getByText(markup)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('opens a link', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await openNotice({ links: [LINK] });

    await press(LINK.text);

    expect(Linking.openURL).toHaveBeenCalledWith(LINK.url);
  });

  it('says when a link cannot be opened', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no browser is installed'));
    await openNotice({ links: [LINK] });

    await press(LINK.text);

    expect(screen.getByText("Couldn't open the link")).toBeOnTheScreen();
  });

  it('omits a link that is not https', async () => {
    await openNotice({ links: [{ ...LINK, url: 'http://example.com/popis.pdf' }] });

    expect(screen.queryByLabelText(LINK.text)).toBeNull();
  });
});

describe('states', () => {
  it('offers all notices when none is active', async () => {
    await openNotices([EXPIRED_NOTICE]);

    await press('Show all notices');

    expect(screen.getByLabelText(/^Pula/)).toBeOnTheScreen();
  });

  it('never claims that there are no notices without data', async () => {
    device.backend.notices.checkedAt = null;

    await openNotices([]);

    expect(screen.getByText('Notices unavailable')).toBeOnTheScreen();
  });

  it('says when notices were last read if that was over an hour ago', async () => {
    device.backend.notices.checkedAt = '2026-10-27T14:30:00+01:00';

    await openNotices([buildNotice('Knin')]);

    expect(screen.getByText(/^Last checked 14:30/)).toBeOnTheScreen();
  });

  it('shows cached notices after a restart while offline', async () => {
    await openNotices([buildNotice('Knin')]);
    await device.setOnline(false);

    await restartApp('notices');

    expect(screen.getByText("You're offline. Last updated 16:07.")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Knin/)).toBeOnTheScreen();
  });

  it('loads uncached notices once the connection returns', async () => {
    await device.setOnline(false);
    await openNotices([buildNotice('Knin')]);
    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();

    await device.setOnline(true);
    await advanceTime(2000);

    expect(screen.getByLabelText(/^Knin/)).toBeOnTheScreen();
  });
});

describe('affected trains', () => {
  async function openTrain(noticeIds) {
    const train = buildTrain('702', '2026-10-27T16:12:00+01:00', { noticeIds });
    device.backend.trains.runs = [train];
    const notices = ['Knin', 'Ogulin', 'Sisak'].map((name) =>
      buildNotice(name, { body: `${name}.` }),
    );
    await openNotices(notices, `train/${train.tripId}`);
  }

  it('marks only the affected trip with "Works on this line"', async () => {
    device.backend.timetable.tripsByDate['2026-10-27'] = [
      buildTrip('581', '2026-10-27T16:12:00+01:00', { noticeIds: ['Knin'] }),
      buildTrip('1749', '2026-10-27T16:30:00+01:00'),
    ];

    await launchApp('timetable/karlovac/rijeka');

    expect(screen.getAllByText('Works on this line')).toHaveLength(1);
    expect(screen.getByLabelText(/^Train 581 .*, Works on this line/)).toBeOnTheScreen();
  });

  it("opens a train's only notice", async () => {
    await openTrain(['Ogulin']);

    await press('Works on this line, Ogulin');

    expect(screen.getByText('Ogulin.')).toBeOnTheScreen();
  });

  it("lets the user choose among a train's several notices", async () => {
    await openTrain(['Knin', 'Sisak']);
    await press('Works on this line, Knin, Sisak');

    await press(/^Sisak, /);

    expect(screen.getByText('Sisak.')).toBeOnTheScreen();
  });

  it("does not poll the notices once a train's are loaded", async () => {
    await openTrain(['Ogulin']);

    await advanceTime(60_000);

    expect(device.backend.api.getRequests('get', '/notices')).toHaveLength(1);
  });

  it('loads a notice that starts to affect the open train', async () => {
    await openTrain(['Ogulin']);
    device.backend.notices.notices = [buildNotice('Ogulin'), buildNotice('Split')];
    device.backend.trains.runs[0].noticeIds = ['Ogulin', 'Split'];

    await advanceTime(30_000);
    await advanceTime(30_000);

    expect(screen.getByLabelText('Works on this line, Ogulin, Split')).toBeOnTheScreen();
  });

  it('shows no notice on an unaffected train', async () => {
    await openTrain([]);

    expect(screen.getByLabelText('Stops')).toBeOnTheScreen();
    expect(screen.queryByText('Works on this line')).toBeNull();
  });
});
