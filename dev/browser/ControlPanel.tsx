import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Controls, ControlState } from 'dev/standIns/controls';
import { DAY_MS } from 'src/domain/durations';
import type { DeviceClient } from './deviceClient';

/** The label and the named values of each control on the panel. */
const CHOICES: {
  [Name in keyof ControlState]?: [string, Record<string, ControlState[Name]>];
} = {
  isOnline: ['Network', { online: true, offline: false }],
  isForeground: ['App', { foreground: true, background: false }],
  isDiskFull: ['Storage', { available: false, full: true }],
  deniedSources: [
    'Photo access',
    {
      allowed: [],
      'camera denied': ['camera'],
      'all denied': ['camera', 'library'],
    },
  ],
  notificationPermission: [
    'Notifications',
    { 'not asked': 'undetermined', granted: 'granted', denied: 'denied' },
  ],
  clockOffsetMs: [
    'Clock',
    {
      now: 0,
      '+1 day': DAY_MS,
      '+7 days': 7 * DAY_MS,
      '+31 days': 31 * DAY_MS,
    },
  ],
  fontScale: ['Text size', { '100%': 1, '150%': 1.5, '200%': 2 }],
  isPdfFailing: ['PDF conversion', { working: false, failing: true }],
  billingBehavior: [
    'Store',
    {
      active: 'active',
      expired: 'expired',
      cancelled: 'cancelled',
      pending: 'pending',
      failing: 'failing',
    },
  ],
  mediaBehavior: [
    'Photo transfer',
    { working: 'working', slow: 'slow', failing: 'failing' },
  ],
};

interface ControlPanelProps {
  controls: Controls;
  client: DeviceClient;
}

export function ControlPanel({
  controls,
  client,
}: ControlPanelProps): ReactElement {
  const state = useStore(controls);
  const [errorText, setErrorText] = useState('');

  async function callAndRestart(
    name: string,
    ...args: unknown[]
  ): Promise<void> {
    try {
      await client.callProcedure(name, ...args);
      window.location.reload();
    } catch (error) {
      setErrorText(String(error));
    }
  }

  return (
    <details>
      <summary>Dev controls</summary>
      <section>
        <button onClick={() => callAndRestart('loadSampleData')}>
          Load sample data
        </button>
        <button onClick={() => callAndRestart('setCachedPremium', true)}>
          Premium without an account
        </button>
        <button onClick={() => callAndRestart('setCachedPremium', false)}>
          End that premium
        </button>
        <button onClick={() => callAndRestart('eraseDevice')}>
          Erase this device
        </button>
        {errorText && <p role="alert">{errorText}</p>}
        {Object.entries(CHOICES).map(([name, [label, values]]) => (
          <label key={name}>
            {label}
            <select
              value={Object.keys(values).find(key =>
                isEqual(values[key], state[name as keyof ControlState]),
              )}
              onChange={({ target }) =>
                controls.setState({ [name]: values[target.value] })
              }
            >
              {Object.keys(values).map(key => (
                <option key={key}>{key}</option>
              ))}
            </select>
          </label>
        ))}
        {state.deliveredReminders.map(({ id, title, fireAt }) => (
          <button
            key={`${id}${fireAt}`}
            onClick={() => controls.setState({ pressedReminder: { id } })}
          >
            Notification: {title}
          </button>
        ))}
      </section>
    </details>
  );
}
