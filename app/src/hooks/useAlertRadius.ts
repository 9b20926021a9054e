import { DEFAULT_ALERT_RADIUS_KM } from '@bavn/protocol';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { memberApi } from '../api/memberApi';

const SAVE_DELAY_MS = 300;

/** Shows a change at once and saves it. A failed save reverts to `savedRadiusKm`. */
export function useAlertRadius(savedRadiusKm: number | null) {
  const [updateMember, { error }] = memberApi.useUpdateMemberMutation();
  const [draft, setDraft] = useState<{ alertRadiusKm: number | null }>();
  const [lastEnabledKm, setLastEnabledKm] = useState(DEFAULT_ALERT_RADIUS_KM);
  const radiusKm = draft ? draft.alertRadiusKm : savedRadiusKm;

  const saveDraft = useDebouncedCallback(
    async (update: NonNullable<typeof draft>) => {
      await updateMember(update);
      setDraft(latest => (latest === update ? undefined : latest));
    },
    SAVE_DELAY_MS,
  );

  function changeRadius(alertRadiusKm: number | null): void {
    const update = { alertRadiusKm };
    setDraft(update);
    void saveDraft(update);
  }

  function setIsEnabled(isEnabled: boolean): void {
    setLastEnabledKm(radiusKm ?? lastEnabledKm);
    changeRadius(isEnabled ? lastEnabledKm : null);
  }

  return { radiusKm, error, changeRadius, setIsEnabled };
}
