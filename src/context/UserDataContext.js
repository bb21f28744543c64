import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useSyncExternalStore } from 'react';
import { io } from 'socket.io-client';

const SOCKET_REFUSED_RETRY_DELAY_MS = 30_000;

const UserDataContext = createContext(null);

/** Provides a session's data, and runs its queue and socket while online and in the foreground. */
export function UserDataProvider({ apiUrl, session, children }) {
  const { token, user, storage, queue } = session;
  const socket = useMemo(
    () =>
      io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
      }),
    [apiUrl, token],
  );
  const isActive = useSyncExternalStore(subscribeToActivity, getIsActive);

  useEffect(() => {
    if (isActive) {
      queue.resume();
      return queue.pause;
    }
  }, [isActive, queue]);

  useEffect(() => {
    if (isActive) {
      return connectSocket(socket);
    }
  }, [isActive, socket]);

  const value = useMemo(
    () => ({ initialUser: user, storage, queue, socket }),
    [user, storage, queue, socket],
  );
  return <UserDataContext value={value}>{children}</UserDataContext>;
}

/**
 * @returns {{
 *   initialUser: import('../api/account').User,
 *   storage: import('../offline/storage').Storage,
 *   queue: import('../offline/mutationQueue').MutationQueue,
 *   socket: import('socket.io-client').Socket,
 * }}
 */
export function useUserData() {
  return use(UserDataContext);
}

function getIsActive() {
  return focusManager.isFocused() && onlineManager.isOnline();
}

function subscribeToActivity(listener) {
  const unsubscribers = [focusManager.subscribe(listener), onlineManager.subscribe(listener)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function connectSocket(socket) {
  let retryTimer;
  // Socket.IO reconnects by itself, except after the server has refused or closed the connection.
  function scheduleRetry() {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), SOCKET_REFUSED_RETRY_DELAY_MS);
    }
  }
  socket.on('connect_error', scheduleRetry).on('disconnect', scheduleRetry).connect();
  return () => {
    clearTimeout(retryTimer);
    socket.off('connect_error', scheduleRetry).off('disconnect', scheduleRetry).disconnect();
  };
}
