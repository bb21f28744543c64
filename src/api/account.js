/**
 * @import { components } from './schema'
 * @typedef {components['schemas']['UserResponse']} User
 */

/** @returns {Promise<User>} */
export async function getAccount(api) {
  const { data } = await api.get('/me');
  return data;
}

/**
 * @param {{ reminderLeadMin?: number, locale?: string }} changes
 * @returns {Promise<User>}
 */
export async function updateAccount(api, changes) {
  const { data } = await api.patch('/me', changes);
  return data;
}

export async function deleteAccount(api) {
  await api.delete('/me');
}

export async function getAccountExport(api) {
  const { data } = await api.get('/me/export');
  return data;
}

export async function registerPushToken(api, { token, platform }) {
  await api.put('/me/push-token', { token, platform });
}
