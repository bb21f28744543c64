import { formatPlate, isValidPlate, normalizePlate } from '../../src/utils/plates';

test('normalizePlate removes separators and upper-cases', () => {
  expect(normalizePlate(' ab-123 cd ')).toBe('AB123CD');
});

test.each(['AB 123 CD', 'MI 8A1234', 'AB12345', 'B-MW 1234'])('isValidPlate accepts %j', (text) => {
  expect(isValidPlate(text)).toBe(true);
});

test.each(['', 'A', ' - ', 'AB123CD4567', 'AB<123>'])('isValidPlate rejects %j', (text) => {
  expect(isValidPlate(text)).toBe(false);
});

test.each([
  ['AB123CD', 'AB 123 CD'],
  ['MI8A1234', 'MI8A1234'],
])('formatPlate shows %s as "%s"', (plate, expected) => {
  expect(formatPlate(plate)).toBe(expected);
});
