import type { Coordinates } from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../hooks/usePorts';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

export function OpenInMapsButton({ position }: { position: Coordinates }) {
  const { t } = useTranslation();
  const { deviceInfo, externalApps } = usePorts();
  const [hasFailed, setHasFailed] = useState(false);

  function openMapApp() {
    const query = `${position.lat},${position.lng}`;
    const url =
      deviceInfo.platform === 'ios'
        ? `https://maps.apple.com/?daddr=${query}&dirflg=w`
        : `geo:${query}?q=${query}`;
    setHasFailed(false);
    externalApps.openUrl(url).catch(() => setHasFailed(true));
  }

  return (
    <>
      <Button
        variant="outlined"
        size="small"
        icon="map"
        label={t('map.openInMaps')}
        onPress={openMapApp}
      />
      {hasFailed && <Callout announced message={t('map.openFailed')} />}
    </>
  );
}
