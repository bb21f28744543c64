import { useEffect, useEffectEvent } from 'react';

import { useUserData } from '../context/UserDataContext';

/** The session's socket. It is connected only while the app is online and in the foreground. */
export function useSocket() {
  return useUserData().socket;
}

/** Calls the latest `handler` on each event. `connect` also fires on every reconnection. */
export function useSocketEvent(eventName, handler) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload) => handleEvent(payload);
    socket.on(eventName, listener);
    return () => socket.off(eventName, listener);
  }, [socket, eventName]);
}
