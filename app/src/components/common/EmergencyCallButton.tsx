import { useTranslation } from 'react-i18next';
import { dialEmergencyNumber } from '../../services/emergencyCall';
import { useAppDispatch } from '../../store/hooks';
import { Button } from './Button';

export function EmergencyCallButton({ size }: { size?: 'regular' | 'large' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant="danger"
      size={size}
      icon="call"
      label={t('common.callEmergency')}
      onPress={() => void dispatch(dialEmergencyNumber())}
    />
  );
}
