import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from './usePorts';

/** `errorMessage` names the URL that no app on the device could open. */
export function useExternalLink() {
  const { t } = useTranslation();
  const { externalApps } = usePorts();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  function openUrl(url: string): void {
    setFailedUrl(null);
    externalApps.openUrl(url).catch(() => setFailedUrl(url));
  }

  const errorMessage =
    failedUrl === null ? null : t('join.linkFailed', { url: failedUrl });
  return { openUrl, errorMessage };
}
