const PLATE_PATTERN = /^[A-Z0-9]{2,10}$/;
const ITALIAN_CAR_PLATE_PATTERN = /^([A-Z]{2})(\d{3})([A-Z]{2})$/;

/** Returns the stored form of a plate: upper case, without separators. */
export function normalizePlate(text) {
  return text.replace(/[\s.·-]/g, '').toUpperCase();
}

/** Accepts old, motorcycle and foreign plates as well as the current Italian format. */
export function isValidPlate(text) {
  return PLATE_PATTERN.test(normalizePlate(text));
}

/** Groups a current Italian plate as "AB 123 CD" and leaves any other plate ungrouped. */
export function formatPlate(plate) {
  return normalizePlate(plate).replace(ITALIAN_CAR_PLATE_PATTERN, '$1 $2 $3');
}
