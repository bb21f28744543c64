import { onlineManager } from '@tanstack/react-query';
import * as v from 'valibot';

import { deleteAccount, getAccount } from '../api/account';
import { requestCode, revokeToken, verifyCode } from '../api/auth';
import { createApiClient } from '../api/client';
import { createServerClock } from '../api/serverClock';
import { createQueryClient } from './queryClient';
import { openStorage } from './storage';
import { clearUserData, openUserData } from './userData';

const TOKEN_KEY = 'sessionToken';

/** The account whose data the phone holds. It outlives an expired token. */
const OWNER_RECORD = {
  name: 'owner',
  schema: v.nullable(
    v.object({
      user: v.looseObject({ id: v.string(), email: v.string(), reminderLeadMin: v.number() }),
      isDeletionRequested: v.boolean(),
    }),
  ),
  defaultValue: null,
};

const CLOCK_OFFSET_RECORD = { name: 'clockOffsetMs', schema: v.number(), defaultValue: 0 };

/**
 * Restores the session from the phone, with no request. A session has `api` and `queryClient`; a
 * signed-in one also has `token`, `user` (as of sign-in), `storage` and `queue`.
 *
 * @param {{ apiUrl: string, device: object }} options
 */
export async function openSessionStore({ apiUrl, device }) {
  const deviceStorage = await openStorage('device');
  const clock = createServerClock(deviceStorage.getValue(CLOCK_OFFSET_RECORD));
  clock.subscribe(() => deviceStorage.setValue(CLOCK_OFFSET_RECORD, clock.getOffsetMs()));
  const listeners = new Set();
  let session;
  let runningSignOut = Promise.resolve();

  const getOwner = () => deviceStorage.getValue(OWNER_RECORD);

  // One client per token, so that a request of one account is never repeated as another.
  function createClient(token) {
    return createApiClient({
      apiUrl,
      clock,
      isOnline: () => onlineManager.isOnline(),
      getToken: () => token,
      onUnauthorized: () => endSession(token, { keepsData: !getOwner()?.isDeletionRequested }),
    });
  }

  function setSession(nextSession) {
    session = nextSession;
    listeners.forEach((listener) => listener());
  }

  function startAnonymousSession(expiredEmail) {
    setSession({ api: createClient(null), queryClient: createQueryClient(), expiredEmail });
  }

  async function startUserSession(token, user) {
    const api = createClient(token);
    setSession({ token, user, api, ...(await openUserData(user.id, api)) });
  }

  /** Has no effect unless `token` is the current one: several requests can get the same 401. */
  function endSession(token, { keepsData }) {
    if (token && token === session.token) {
      const endedSession = session;
      startAnonymousSession(keepsData ? endedSession.user.email : null);
      runningSignOut = removeSessionData(endedSession, { keepsData });
    }
    return runningSignOut;
  }

  async function removeSessionData({ user, close }, { keepsData }) {
    await Promise.all([close(), device.secureStorage.removeItem(TOKEN_KEY)]);
    if (!keepsData) {
      await clearUserData(user.id, device);
      await deviceStorage.setValue(OWNER_RECORD, null);
    }
  }

  function setDeletionRequested(isDeletionRequested) {
    return deviceStorage.updateValue(
      OWNER_RECORD,
      (owner) => owner && { ...owner, isDeletionRequested },
    );
  }

  // The iOS keychain outlives a reinstall, so a token counts only together with the owner record.
  const storedToken = await device.secureStorage.getItem(TOKEN_KEY);
  if (storedToken && getOwner()) {
    await startUserSession(storedToken, getOwner().user);
  } else {
    startAnonymousSession(getOwner()?.user.email ?? null);
  }

  return {
    clock,
    deviceStorage,

    getSession: () => session,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Stops the queue and the writes to storage, keeping the data. */
    close: () => session.close?.(),

    requestCode: (email) => requestCode(session.api, email),

    async signIn(credentials) {
      const { token, user } = await verifyCode(session.api, credentials);
      await Promise.allSettled([runningSignOut]);
      const previousUserId = getOwner()?.user.id;
      if (previousUserId && previousUserId !== user.id) {
        await clearUserData(previousUserId, device);
      }
      // The token is stored last, so that it is never paired with another account's data.
      await device.secureStorage.removeItem(TOKEN_KEY);
      await deviceStorage.setValue(OWNER_RECORD, { user, isDeletionRequested: false });
      await device.secureStorage.setItem(TOKEN_KEY, token);
      await startUserSession(token, user);
    },

    async signOut() {
      const { api, token } = session;
      // Signing out works offline; a token that is not revoked expires unused.
      revokeToken(api).catch(() => {});
      await endSession(token, { keepsData: false });
    },

    /** Once the request may have reached the server, any 401 confirms the deletion. */
    async deleteAccount() {
      const { api, token } = session;
      if (!getOwner().isDeletionRequested) {
        // Without this check, an already expired token would look like a deleted account.
        await getAccount(api);
        await setDeletionRequested(true);
      }
      try {
        await deleteAccount(api);
      } catch (error) {
        if (error.isRefusal) {
          await setDeletionRequested(false);
        }
        if (error.status !== 401) {
          throw error;
        }
      }
      await endSession(token, { keepsData: false });
    },
  };
}
