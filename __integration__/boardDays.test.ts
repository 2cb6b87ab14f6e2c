import { buildBoardRow } from '../dev/fakeApi/boardRoutes';
import { getBoardDays } from '../src/domain/board';

function getNumbersByDate(rows, now: string) {
  return Object.fromEntries(
    getBoardDays(rows, Date.parse(now)).map(({ date, entries }) => [
      date,
      entries.map(({ row }) => row.number),
    ]),
  );
}

it('orders trains by their expected time', () => {
  const now = '2026-10-27T16:07:00+01:00';
  const rows = [
    buildBoardRow('702', '2026-10-27T16:10:00+01:00', { delayMin: 25, liveUpdatedAt: now }),
    buildBoardRow('4102', '2026-10-27T16:28:00+01:00'),
  ];

  expect(getNumbersByDate(rows, now)).toEqual({ '2026-10-27': ['4102', '702'] });
});

it('starts a new day at midnight in Zagreb', () => {
  const rows = [
    buildBoardRow('702', '2026-10-27T23:59:00+01:00'),
    buildBoardRow('4102', '2026-10-28T00:00:00+01:00'),
  ];

  expect(getNumbersByDate(rows, '2026-10-27T22:00:00+01:00')).toEqual({
    '2026-10-27': ['702'],
    '2026-10-28': ['4102'],
  });
});

it('keeps all 25 hours of the day on which DST ends together', () => {
  const rows = [
    buildBoardRow('702', '2026-10-25T00:30:00+02:00'),
    buildBoardRow('4102', '2026-10-25T23:45:00+01:00'),
  ];

  expect(getNumbersByDate(rows, '2026-10-25T00:10:00+02:00')).toEqual({
    '2026-10-25': ['702', '4102'],
  });
});

it('keeps a late train that was due before midnight', () => {
  const now = '2026-10-28T00:15:00+01:00';
  const rows = [
    buildBoardRow('702', '2026-10-27T23:37:00+01:00', { delayMin: 60, liveUpdatedAt: now }),
  ];

  expect(getNumbersByDate(rows, now)).toEqual({ '2026-10-28': ['702'] });
});

it("lists yesterday's possibly departed train under today", () => {
  const rows = [buildBoardRow('702', '2026-10-27T23:58:00+01:00')];

  expect(getNumbersByDate(rows, '2026-10-28T00:03:00+01:00')).toEqual({ '2026-10-28': ['702'] });
});

it('drops a train after its expected time', () => {
  const now = '2026-10-27T16:07:00+01:00';
  const rows = [
    buildBoardRow('702', '2026-10-27T16:03:00+01:00', { delayMin: 3, liveUpdatedAt: now }),
  ];

  expect(getNumbersByDate(rows, now)).toEqual({});
});
