import { i18n } from '..';
import { en } from '../en';
import { hr } from '../hr';

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

it('has a Croatian text for every English key, with the additional "few" plural', () => {
  const expectedKeys = listKeys(en).flatMap((key) =>
    key.endsWith('_other') ? [key, key.replace(/_other$/, '_few')] : [key],
  );

  expect(listKeys(hr).sort()).toEqual(expectedKeys.sort());
});

it.each([
  [1, 'kasni 1 minutu'],
  [3, 'kasni 3 minute'],
  [12, 'kasni 12 minuta'],
  [21, 'kasni 21 minutu'],
])('selects the Croatian plural for count=%i', (count, expected) => {
  expect(i18n.t('delay.spokenLate', { count, lng: 'hr' })).toBe(expected);
});
