import i18n from '../../src/locales';
import { formatHourlyRate, formatMoney } from '../../src/utils/money';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [0, '€0.00'],
  [55, '€0.55'],
  [1250, '€12.50'],
])('formatMoney shows %d cents as "%s"', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test('formatHourlyRate uses a decimal comma in Italian', async () => {
  await i18n.changeLanguage('it');

  expect(formatHourlyRate(150)).toBe('1,50\u00a0€/h');
});
