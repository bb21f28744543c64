/**
 * @import { components } from './schema'
 * @typedef {components['schemas']['CardResponse']} Card
 */

/** @returns {Promise<Card[]>} The last used first. */
export async function getCards(api) {
  const { data } = await api.get('/cards');
  return data.items;
}

/** @returns {Promise<Card>} */
export async function createCard(api, card) {
  const { data } = await api.post('/cards', card);
  return data;
}

export async function deleteCard(api, cardId) {
  await api.delete(`/cards/${cardId}`);
}
