import i18n from '../locales';

/** "€1.50" in English, "1,50 €" in Italian. */
export function formatMoney(cents) {
  return (cents / 100).toLocaleString(i18n.language, { style: 'currency', currency: 'EUR' });
}

/** "€1.50/h" */
export function formatHourlyRate(centsPerHour) {
  return `${formatMoney(centsPerHour)}/h`;
}
