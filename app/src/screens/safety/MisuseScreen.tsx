import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../components/circle/MemberRow';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { formatDate } from '../../i18n/formatTime';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';

/** Finds the alarm to report after its end notice was dismissed. */
export function MisuseScreen({ navigation }: ScreenProps<'Misuse'>) {
  const { t } = useTranslation();
  const endedAlarms = useAppSelector(state => state.alarms.ended);
  const alarms = endedAlarms.filter(
    ({ noticeStatus }) => noticeStatus !== 'none',
  );
  return (
    <Screen header={<TitleBar title={t('safety.misuse.title')} />}>
      <Text>{t('safety.misuse.note')}</Text>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="history" />}
          title={t('safety.misuse.ownAlarms')}
          detail={t('safety.misuse.ownAlarmsDetail')}
          onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
        />
      </ListGroup>
      <Section title={t('safety.misuse.receivedAlarms')}>
        {alarms.length > 0 ? (
          <ListGroup>
            {alarms.map(({ id: alarmId, sender, endedAt }) => (
              <MemberRow
                key={alarmId}
                member={sender}
                detail={formatDate(t, endedAt, 'dateTime')}
                onPress={() =>
                  navigation.navigate('ReportAlarm', { alarmId, sender })
                }
              />
            ))}
          </ListGroup>
        ) : (
          <Text variant="detail">{t('safety.misuse.noReceivedAlarms')}</Text>
        )}
      </Section>
    </Screen>
  );
}
