import * as v from 'valibot';

import { isValidPlate, normalizePlate } from './plates';

export const MAX_CAR_COUNT = 20;
export const MAX_NICKNAME_LENGTH = 30;

/** The colours of the car form, by the key that is stored as the car's `colour`. */
export const CAR_COLOURS = {
  white: { fill: '#FFFFFF', contrast: '#1D1A2B' },
  silver: { fill: '#C4C7CF', contrast: '#1D1A2B' },
  grey: { fill: '#6B6E78', contrast: '#FFFFFF' },
  black: { fill: '#17161C', contrast: '#FFFFFF' },
  blue: { fill: '#1565C0', contrast: '#FFFFFF' },
  red: { fill: '#D32F2F', contrast: '#FFFFFF' },
  green: { fill: '#2E7D32', contrast: '#FFFFFF' },
  yellow: { fill: '#FDD835', contrast: '#1D1A2B' },
  orange: { fill: '#FB8C00', contrast: '#1D1A2B' },
  brown: { fill: '#795548', contrast: '#FFFFFF' },
};

export const EMPTY_CAR = { nickname: '', plate: '', colour: null };

/** Validates and normalizes the car form. The messages are translation keys. */
export const carSchema = v.object({
  nickname: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('cars.errors.nicknameRequired'),
    v.maxLength(MAX_NICKNAME_LENGTH, 'cars.errors.nicknameTooLong'),
  ),
  plate: v.pipe(
    v.string(),
    v.transform(normalizePlate),
    v.nonEmpty('cars.errors.plateRequired'),
    v.check(isValidPlate, 'cars.errors.plateInvalid'),
  ),
  colour: v.nullable(v.string()),
});
