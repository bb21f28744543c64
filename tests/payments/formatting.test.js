import i18n from '../../src/locales';
import { formatCardNumber, formatExpiryInput, isCardExpired } from '../../src/utils/cards';
import { formatTariffRules, getZoneTitle } from '../../src/utils/payments';

const { t } = i18n;

test.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['55555555555544449', '5555 5555 5555 4444'],
])('formats the typed card number %j as %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['1', '1'],
  ['8', '08'],
  ['082', '08/2'],
  ['08/', '08'],
  ['08/299', '08/29'],
  ['1/29', '01/29'],
  ['8/2029', '08/29'],
])('formats the typed expiry %j as %j', (text, expected) => {
  expect(formatExpiryInput(text)).toBe(expected);
});

test.each([
  ['2027-03-31T23:59', false],
  ['2027-04-01T00:00', true],
])('a card that expires in March 2027 is, at %s, expired: %s', (time, expected) => {
  const card = { expiryMonth: 3, expiryYear: 2027 };

  expect(isCardExpired(card, new Date(time).getTime())).toBe(expected);
});

test.each([
  ['2', 'Porta Venezia', 'Zone 2 · Porta Venezia'],
  ['2', '2', 'Zone 2'],
  [null, 'Centro', 'Centro'],
  ['Centro', 'Centro', 'Centro'],
])('titles the zone with code %j and name %j as %j', (zoneCode, zoneName, expected) => {
  expect(getZoneTitle({ zoneCode, zoneName }, t)).toBe(expected);
});

test('describes the paid hours, holidays and maximum stay of a tariff', () => {
  const morning = { start: '09:00', end: '13:00' };
  const paidHours = [
    { firstWeekday: 0, lastWeekday: 4, timeRanges: [morning, { start: '16:00', end: '20:00' }] },
    { firstWeekday: 5, lastWeekday: 5, timeRanges: [morning] },
  ];

  expect(formatTariffRules({ paidHours, holidaysFree: true, maxStayMinutes: 120 }, t)).toBe(
    'Mon–Fri 09:00–13:00, 16:00–20:00 · Sat 09:00–13:00 · holidays free · max 2\u00A0h',
  );
});
