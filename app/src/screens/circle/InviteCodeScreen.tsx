import { INVITE_CODE_LENGTH, MINUTE_MS } from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetInviteCodeQuery } from '../../api/circleApi';
import { IncomingRequests } from '../../components/circle/IncomingRequests';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { QueryStatus } from '../../components/common/QueryStatus';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { usePorts } from '../../hooks/usePorts';
import { formatDate } from '../../i18n/formatTime';
import { space } from '../../theme/metrics';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

export function InviteCodeScreen() {
  const { t } = useTranslation();
  const { externalApps } = usePorts();
  // Polling replaces a code that expires while it is shown.
  const query = useGetInviteCodeQuery(undefined, {
    pollingInterval: MINUTE_MS,
  });
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const header = <TitleBar title={t('circle.code.title')} />;
  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const { code, expiresAt } = query.data;
  const groupedCode = `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;

  function shareCode(): void {
    setHasShareFailed(false);
    externalApps
      .shareText(t('circle.code.shareText', { code: groupedCode }))
      .catch(() => setHasShareFailed(true));
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="share"
          label={t('circle.code.share')}
          onPress={shareCode}
        />
      }
    >
      <IconTile hero icon="groups" />
      <Text centered>{t('circle.code.explanation')}</Text>
      <Card style={styles.codeCard}>
        <View
          accessible
          role="img"
          aria-label={t('circle.code.spelled', {
            characters: [...code].join(', '),
          })}
        >
          <Text
            variant="display"
            centered
            selectable
            allowFontScaling={false}
            style={styles.code}
          >
            {groupedCode}
          </Text>
        </View>
        <Text variant="detail" centered>
          {t('circle.code.validity', {
            time: formatDate(t, expiresAt, 'dateTime'),
          })}
        </Text>
      </Card>
      {hasShareFailed && (
        <Callout announced message={t('circle.code.shareFailed')} />
      )}
      <IncomingRequests />
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeCard: { paddingVertical: space.xl, paddingHorizontal: space.sm },
  code: { letterSpacing: 1 },
});
