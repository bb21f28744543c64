import { createContext, use, useMemo } from 'react';

const ApiContext = createContext(null);

export function ApiProvider({ api, clock, children }) {
  const value = useMemo(() => ({ api, clock }), [api, clock]);
  return <ApiContext value={value}>{children}</ApiContext>;
}

/** @returns {import('../api/client').ApiClient} */
export function useApi() {
  return use(ApiContext).api;
}

/** @returns {import('../api/serverClock').ServerClock} */
export function useServerClock() {
  return use(ApiContext).clock;
}
