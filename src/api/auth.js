import { NO_RETRY } from './client';

/** @import { User } from './account' */

export async function requestCode(api, email) {
  await api.post('/auth/request-code', { email });
}

/**
 * Never repeated after a timeout: the first call may have consumed the code.
 *
 * @returns {Promise<{ token: string, user: User }>}
 */
export async function verifyCode(api, { email, code, inviteCode }) {
  const body = { email, code, inviteCode: inviteCode || undefined };
  const { data } = await api.post('/auth/verify', body, NO_RETRY);
  return data;
}

export async function revokeToken(api) {
  await api.post('/auth/sign-out', {});
}
