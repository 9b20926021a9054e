import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectPermissionItems } from '../../services/permissions/permissionItems';
import { checkPermissions } from '../../services/permissions/permissionRequests';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { PermissionRow } from './PermissionRow';

export function PermissionList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [locationItem, ...otherItems] = useAppSelector(selectPermissionItems);
  if (!locationItem) {
    return (
      <Callout message={t('permissions.checkFailed')}>
        <Button
          variant="outlined"
          size="small"
          label={t('common.retry')}
          onPress={() => void dispatch(checkPermissions())}
        />
      </Callout>
    );
  }
  return (
    <>
      <ListGroup>
        <PermissionRow item={locationItem} />
      </ListGroup>
      <ListGroup>
        {otherItems.map(item => (
          <PermissionRow key={item.group} item={item} />
        ))}
      </ListGroup>
      <Text variant="detail" centered style={styles.note}>
        {t('permissions.recordingNote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: 'auto' } });
