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

/** Finds the alarm to report after it has left Home. */
export function MisuseScreen({ navigation }: ScreenProps<'Misuse'>) {
  const { t } = useTranslation();
  const alarms = useAppSelector(state => state.reportableAlarms);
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
            {alarms.map(({ id: alarmId, sender, occurredAt }) => (
              <MemberRow
                key={alarmId}
                member={sender}
                detail={formatDate(t, occurredAt, 'dateTime')}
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
