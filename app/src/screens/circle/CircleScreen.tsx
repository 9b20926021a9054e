import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetCircleLinksQuery } from '../../api/circleApi';
import { IncomingRequests } from '../../components/circle/IncomingRequests';
import { LinkSections } from '../../components/circle/LinkSections';
import { Button } from '../../components/common/Button';
import { OfflineCallout } from '../../components/common/OfflineCallout';
import { QueryStatus } from '../../components/common/QueryStatus';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { space } from '../../theme/metrics';

export function CircleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetCircleLinksQuery();
  const isCompact = useIsCompactScreen();
  const buttonSize = isCompact ? 'small' : 'regular';
  return (
    <Screen>
      <View>
        <Text role="heading" variant="title">
          {t('circle.title')}
        </Text>
        <Text variant="detail">{t('circle.subtitle')}</Text>
      </View>
      <View style={styles.actions}>
        <Button
          size={buttonSize}
          icon={isCompact ? undefined : 'person-add'}
          label={t('circle.add.title')}
          onPress={() => navigation.navigate('AddContact')}
          style={styles.action}
        />
        <Button
          variant="outlined"
          size={buttonSize}
          label={t('circle.code.show')}
          onPress={() => navigation.navigate('InviteCode')}
          style={styles.action}
        />
      </View>
      {query.data ? (
        <>
          <OfflineCallout message={t('circle.offline')} />
          <IncomingRequests />
          <LinkSections links={query.data} />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  action: { flexGrow: 1 },
});
