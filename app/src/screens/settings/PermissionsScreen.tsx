import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { PermissionList } from '../../components/permissions/PermissionList';

export function PermissionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleBar title={t('permissions.title')} />}>
      <PermissionList />
    </Screen>
  );
}
