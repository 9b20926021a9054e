import { useEffect, useState } from 'react';
import {
  getStoreAccountPath,
  type StoreMode,
  storeModeSchema,
  type SubscriptionPreset,
  subscriptionPresetSchema,
} from '../../billing/storeProtocol';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { Field } from '../Field';
import { createStorage, createTokenStore } from '../ports/storage';

const LABEL_BY_MODE: Record<StoreMode, string> = {
  approve: 'Approves',
  dismiss: 'Is dismissed',
  refuse: 'Refuses',
  unreachable: 'Is unreachable',
};

const LABEL_BY_PRESET: Record<SubscriptionPreset, string> = {
  trial: 'Trial',
  endingSoon: 'Ending soon',
  active: 'Active',
  cancelled: 'Cancelled',
  expired: 'Expired',
};

export function StoreControls({ device }: { device: SimulatedDevice }) {
  const accountPath = getStoreAccountPath(device.preset.id);
  const [mode, setMode] = useState('approve');
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    fetch(`${accountPath}/mode`)
      .then(response => response.json() as Promise<{ mode: StoreMode }>)
      .then(body => setMode(body.mode))
      .catch(() => setHasFailed(true));
  }, [accountPath]);

  async function putSetting(name: 'mode' | 'preset', value: string) {
    const storage = createStorage(device.getState().installationId);
    const token = await createTokenStore(storage).readToken();
    const response = await fetch(`${accountPath}/${name}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ [name]: value }),
    }).catch(() => null);
    setHasFailed(!response?.ok);
  }

  return (
    <>
      <Field icon="credit_card" label="Subscription">
        <select
          value=""
          onChange={({ target }) => void putSetting('preset', target.value)}
        >
          <option value="" disabled>
            Change to…
          </option>
          {subscriptionPresetSchema.options.map(preset => (
            <option key={preset} value={preset}>
              {LABEL_BY_PRESET[preset]}
            </option>
          ))}
        </select>
      </Field>
      <Field icon="storefront" label="App store">
        <select
          value={mode}
          onChange={({ target }) => {
            setMode(target.value);
            void putSetting('mode', target.value);
          }}
        >
          {storeModeSchema.options.map(option => (
            <option key={option} value={option}>
              {LABEL_BY_MODE[option]}
            </option>
          ))}
        </select>
      </Field>
      {hasFailed && (
        <p role="alert">
          The request failed. Sign in first. A paid state also needs a reachable
          store.
        </p>
      )}
    </>
  );
}
