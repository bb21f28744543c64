import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';

import { useDevice } from '../../context/DeviceContext';
import { useUserData } from '../../context/UserDataContext';

const MAX_HANDLED_RESPONSE_COUNT = 20;

const HANDLED_RESPONSE_IDS_RECORD = {
  name: 'handledResponseIds',
  schema: v.array(v.string()),
  defaultValue: [],
};

/**
 * Calls `onResponse` once for each tap on a notification or on one of its actions, including the
 * tap that launched the app. The system can deliver a response again, even after a restart.
 *
 * @param {(response: import('../../context/DeviceContext').NotificationResponse) => void} onResponse
 */
export function useReminderResponses(onResponse) {
  const { notifications } = useDevice();
  const { storage } = useUserData();
  const handleResponse = useEffectEvent(onResponse);

  useEffect(
    () =>
      notifications.subscribeToResponses(async (response) => {
        let isNew = false;
        await storage.updateValue(HANDLED_RESPONSE_IDS_RECORD, (ids) => {
          isNew = !ids.includes(response.responseId);
          return isNew ? [...ids, response.responseId].slice(-MAX_HANDLED_RESPONSE_COUNT) : ids;
        });
        if (isNew) {
          handleResponse(response);
        }
      }),
    [notifications, storage],
  );
}
