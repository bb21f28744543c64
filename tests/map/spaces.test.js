import { searchCities } from '../../src/utils/cities';
import { getMinutesLeft, getSpaceTone, listNearbySpaces } from '../../src/utils/spaces';
import { getPositionAt, START_POSITION } from './fixtures';

const NOW = Date.parse('2027-03-03T14:30:00Z');

function listIds(spaces) {
  const freeSpaces = spaces.map((fields) => ({
    state: 'free',
    freeAt: '2027-03-03T14:30:00Z',
    ...START_POSITION,
    ...fields,
  }));
  const search = { position: START_POSITION, now: NOW, ownSpaceIds: new Set() };
  return listNearbySpaces(freeSpaces, search).map(({ id }) => id);
}

describe('getMinutesLeft', () => {
  test.each([
    ['rounds up', 'upcoming', '14:33:01', 4],
    ['is 0 once freeAt has passed', 'upcoming', '14:29:00', 0],
    ['is 0 for a space freed after the last tick', 'free', '14:30:05', 0],
    ['is at most 30', 'upcoming', '15:00:05', 30],
  ])('%s', (_name, state, time, expectedMinutes) => {
    expect(getMinutesLeft({ state, freeAt: `2027-03-03T${time}Z` }, NOW)).toBe(expectedMinutes);
  });
});

test.each([
  [10, 'success'],
  [11, 'warning'],
])('a space that is free in %i minutes has the %s tone', (minutesLeft, expectedTone) => {
  expect(getSpaceTone({ minutesLeft })).toBe(expectedTone);
});

describe('listNearbySpaces', () => {
  test('orders by distance', () => {
    const spaces = [
      { id: 'far', ...getPositionAt(900) },
      { id: 'near', ...getPositionAt(-300) },
    ];

    expect(listIds(spaces)).toEqual(['near', 'far']);
  });

  test('drops a space beyond 2 km', () => {
    const spaces = [
      { id: 'inside', ...getPositionAt(1995) },
      { id: 'outside', ...getPositionAt(2005) },
    ];

    expect(listIds(spaces)).toEqual(['inside']);
  });

  test('drops a space 20 minutes after freeAt', () => {
    const spaces = [
      { id: 'available', freeAt: '2027-03-03T14:10:01Z' },
      { id: 'lapsed', freeAt: '2027-03-03T14:10:00Z' },
    ];

    expect(listIds(spaces)).toEqual(['available']);
  });

  test('drops a taken space', () => {
    expect(listIds([{ id: 'taken', state: 'taken' }])).toEqual([]);
  });
});

test.each([
  [' FORLI', 'Forlì'],
  ["l'aquila", 'L’Aquila'],
  ['florence', 'Firenze'],
])('searchCities finds "%s" as %s', (query, expectedName) => {
  expect(searchCities(query).map(({ name }) => name)).toEqual([expectedName]);
});
