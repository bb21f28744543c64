import { getSpaceMarkerImage } from '../../src/theme/markerImages';

jest.mock('../../assets/markers/minutes-1.png', () => 'minutes-1');
jest.mock('../../assets/markers/minutes-30.png', () => 'minutes-30');
jest.mock('../../assets/markers/free.png', () => 'free');
jest.mock('../../assets/markers/free-selected.png', () => 'free-selected');
jest.mock('../../assets/markers/unconfirmed.png', () => 'unconfirmed');
jest.mock('../../assets/markers/own-space.png', () => 'own-space');

test.each([
  [{ minutesLeft: 1 }, 'minutes-1'],
  [{ minutesLeft: 31 }, 'minutes-30'],
  [{ minutesLeft: 0, departureConfirmed: true }, 'free'],
  [{ minutesLeft: 0, departureConfirmed: true, isSelected: true }, 'free-selected'],
  [{ minutesLeft: -5, departureConfirmed: false }, 'unconfirmed'],
  [{ minutesLeft: 5, isOwn: true }, 'own-space'],
])('the marker of %j is %s', (space, expected) => {
  expect(getSpaceMarkerImage(space)).toBe(expected);
});
