import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../theme/usePalette';
import { Card } from '../common/Card';
import { EmergencyCallButton } from '../common/EmergencyCallButton';
import { Text } from '../common/Text';
import { FontScaleLimit } from '../layout/FontScaleLimit';

/** Its text size is limited, so that the button stays above the paywall's footer. */
export function EmergencyCallCard({ isAfterSos }: { isAfterSos: boolean }) {
  const { t } = useTranslation();
  const { tint, foreground } = usePalette().danger;
  const message = t(
    isAfterSos ? 'billing.paywall.noAlarmSent' : 'billing.paywall.inDanger',
  );
  useAnnouncement(isAfterSos ? message : null);
  return (
    <Card style={{ backgroundColor: tint, borderColor: tint }}>
      <FontScaleLimit region="pinned">
        <Text variant="label" color={foreground}>
          {message}
        </Text>
        <EmergencyCallButton />
      </FontScaleLimit>
    </Card>
  );
}
