import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import * as v from 'valibot';

import i18n, { getDeviceLanguage, LANGUAGE_NAMES } from '../locales';
import { openSessionStore } from '../offline/sessionStore';
import { ApiProvider } from './ApiContext';
import { useDevice } from './DeviceContext';
import { UserDataProvider } from './UserDataContext';

const LANGUAGE_RECORD = {
  name: 'language',
  schema: v.nullable(v.picklist(Object.keys(LANGUAGE_NAMES))),
  defaultValue: null,
};

const SessionContext = createContext(null);

/**
 * Renders its children once the phone's storage is read, with no request. They remount on sign-in
 * and sign-out, so no state passes from one account to the next.
 */
export function SessionProvider({ apiUrl, children }) {
  const device = useDevice();
  const [{ store, error }, setResult] = useState({});

  useEffect(
    () => device.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [device],
  );

  useEffect(() => {
    // iOS is `inactive` under a system prompt, where the app is still visible.
    const updateFocus = (state) => focusManager.setFocused(state !== 'background');
    updateFocus(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    let isCurrent = true;
    const opening = openSessionStore({ apiUrl, device })
      .then(async (openedStore) => {
        await applyLanguage(openedStore.deviceStorage.getValue(LANGUAGE_RECORD));
        return { store: openedStore };
      })
      .catch((openError) => ({ error: openError }));
    opening.then((result) => isCurrent && setResult(result));
    return () => {
      isCurrent = false;
      opening.then((result) => result.store?.close());
    };
  }, [apiUrl, device]);

  if (error) {
    throw error;
  }
  return (
    store && (
      <CurrentSessionProvider apiUrl={apiUrl} store={store}>
        {children}
      </CurrentSessionProvider>
    )
  );
}

function CurrentSessionProvider({ apiUrl, store, children }) {
  const { deviceStorage, clock } = store;
  const session = useSyncExternalStore(store.subscribe, store.getSession);
  const languagePreference = useSyncExternalStore(deviceStorage.subscribe, () =>
    deviceStorage.getValue(LANGUAGE_RECORD),
  );

  const value = useMemo(
    () => ({
      isSignedIn: Boolean(session.token),
      expiredEmail: session.expiredEmail ?? null,
      requestCode: store.requestCode,
      signIn: store.signIn,
      signOut: store.signOut,
      deleteAccount: store.deleteAccount,
      languagePreference,
      async setLanguagePreference(preference) {
        await store.deviceStorage.setValue(LANGUAGE_RECORD, preference);
        await applyLanguage(preference);
      },
    }),
    [store, session, languagePreference],
  );

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={session.queryClient}>
        <ApiProvider api={session.api} clock={clock}>
          {session.token ? (
            <UserDataProvider key={session.token} apiUrl={apiUrl} session={session}>
              {children}
            </UserDataProvider>
          ) : (
            children
          )}
        </ApiProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

/**
 * @returns {{
 *   isSignedIn: boolean,
 *   expiredEmail: string | null,
 *   requestCode: (email: string) => Promise<void>,
 *   signIn: (credentials: { email: string, code: string, inviteCode?: string }) => Promise<void>,
 *   signOut: () => Promise<void>,
 *   deleteAccount: () => Promise<void>,
 *   languagePreference: 'en' | 'it' | null,
 *   setLanguagePreference: (preference: 'en' | 'it' | null) => Promise<void>,
 * }} `expiredEmail` is the account whose token was refused and whose data the phone still holds. A
 *   null language follows the phone's.
 */
export function useSession() {
  return use(SessionContext);
}

function applyLanguage(preference) {
  return i18n.changeLanguage(preference ?? getDeviceLanguage());
}
