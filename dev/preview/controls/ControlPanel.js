import { useSyncExternalStore } from 'react';

import Choice from './Choice';
import LocationControls from './LocationControls';
import NotificationList from './NotificationList';
import SignInCodes from './SignInCodes';

const PERMISSION_OPTIONS = { Ask: 'undetermined', Allowed: 'granted', Denied: 'denied' };
const YES_NO_OPTIONS = { Yes: true, No: false };
const STATE_CHOICES = [
  { key: 'isOnline', label: 'Online', options: YES_NO_OPTIONS },
  { key: 'locationPermission', label: 'Location', options: PERMISSION_OPTIONS },
  { key: 'isLocationPrecise', label: 'Precise', options: YES_NO_OPTIONS },
  { key: 'notificationPermission', label: 'Notifications', options: PERMISSION_OPTIONS },
  { key: 'canScheduleExactAlarms', label: 'Exact alarms', options: YES_NO_OPTIONS },
  { key: 'cameraPermission', label: 'Camera', options: PERMISSION_OPTIONS },
  { key: 'promptAnswer', label: 'When asked', options: { Allow: 'granted', Deny: 'denied' } },
  { key: 'fontScale', label: 'Text size', options: { '100%': 1, '135%': 1.35, '200%': 2 } },
];

export default function ControlPanel({ preview, children }) {
  const { device } = preview;
  const state = useSyncExternalStore(device.subscribeToState, device.getState);

  return (
    <aside className="controls" aria-label="Preview controls">
      <SignInCodes key={state.signInEmail} preview={preview} initialEmail={state.signInEmail} />
      <NotificationList state={state} respondToNotification={device.respondToNotification} />
      {state.openedUrl && (
        <section>
          <h2>Link that the app opened</h2>
          <a href={state.openedUrl} target="_blank" rel="noreferrer">
            {state.openedUrl}
          </a>
        </section>
      )}
      <LocationControls state={state} setState={device.setState} />
      <section>
        <h2>Phone</h2>
        <Choice
          label="Clock"
          options={{ '+1 min': 60, '+10 min': 600, '+1 h': 3600 }}
          onChange={preview.advanceClock}
        />
        {STATE_CHOICES.map(({ key, label, options }) => (
          <Choice
            key={key}
            label={label}
            options={options}
            value={state[key]}
            onChange={(value) => preview.changeSettings({ [key]: value })}
          />
        ))}
        <Choice label="App" options={{ Reinstall: null }} onChange={preview.reinstallApp} />
      </section>
      {children}
    </aside>
  );
}
