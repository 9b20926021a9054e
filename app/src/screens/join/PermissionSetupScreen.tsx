import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { StepLabel } from '../../components/join/StepLabel';
import { Screen } from '../../components/layout/Screen';
import { PermissionList } from '../../components/permissions/PermissionList';
import { selectPermissionItems } from '../../services/permissions/permissionItems';
import { requestPermissions } from '../../services/permissions/permissionRequests';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { permissionsReviewed } from '../../store/slices/permissionsSlice';

export function PermissionSetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRequesting, setIsRequesting] = useState(false);
  const unrequestedNames = useAppSelector(selectPermissionItems)
    .filter(item => item.state !== 'granted' && !item.wasDenied)
    .map(item => item.name);

  // SOS never waits for a prompt, so each prompt is shown before the member leaves this step.
  async function requestRemaining(): Promise<void> {
    setIsRequesting(true);
    await dispatch(requestPermissions(unrequestedNames));
    setIsRequesting(false);
  }

  const footer =
    unrequestedNames.length > 0 ? (
      <Button
        label={t('common.continue')}
        busy={isRequesting}
        onPress={() => void requestRemaining()}
      />
    ) : (
      <Button
        label={t('common.done')}
        onPress={() => dispatch(permissionsReviewed())}
      />
    );

  return (
    <Screen header={<StepLabel stepNumber={2} />} footer={footer}>
      <Text role="heading" variant="title" centered>
        {t('permissions.setupTitle')}
      </Text>
      <PermissionList />
    </Screen>
  );
}
