/** @import { components } from './schema' */

/** @returns {Promise<components['schemas']['CreditEntryPage']>} */
export async function getCreditEntries(api, { cursor, signal }) {
  const { data } = await api.get('/credit-entries', { params: { cursor }, signal });
  return data;
}
