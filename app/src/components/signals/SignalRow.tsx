import type { SignalKind } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCommand } from '../../hooks/useCommand';
import { formatFailure } from '../../i18n/formatFailure';
import { changeSignal } from '../../services/alarm/alarmCommands';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ICON_BY_SIGNAL_KIND } from './signalIcons';

interface Props {
  alarmId: string;
  kind: SignalKind;
  isSent: boolean;
}

/** Retracting has its own button, so that a second tap on the row does not undo the first. */
export function SignalRow({ alarmId, kind, isSent }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { runCommand, isPending, failure } = useCommand();
  const text = t(`safety.signals.kinds.${kind}`);
  useAnnouncement(isSent ? `${t('safety.signals.sent')}: ${text}` : null);

  function toggleSignal() {
    runCommand(changeSignal({ alarmId, kind, isRetraction: isSent }));
  }

  return (
    <>
      {isSent ? (
        <ListRow
          leading={<IconTile icon="check" tone="safe" />}
          title={text}
          detail={t('safety.signals.sent')}
          accessory={
            <Button
              variant="link"
              size="small"
              label={t('safety.signals.undo')}
              accessibilityLabel={`${t('safety.signals.undo')}: ${text}`}
              busy={isPending}
              onPress={toggleSignal}
              style={styles.undo}
            />
          }
        />
      ) : (
        <ListRow
          leading={
            <IconTile
              icon={ICON_BY_SIGNAL_KIND[kind]}
              tone={kind === 'call_112' ? 'danger' : 'info'}
            />
          }
          title={text}
          trailing={
            isPending ? (
              <ActivityIndicator aria-hidden color={palette.action} />
            ) : (
              <Icon name="send" color={palette.action} />
            )
          }
          onPress={toggleSignal}
        />
      )}
      {failure && (
        <View style={styles.failure}>
          <Callout
            announced
            message={
              failure.code === 'signal_limit_reached'
                ? t('safety.signals.limitReached')
                : t('safety.signals.notConfirmed', {
                    reason: formatFailure(t, failure),
                  })
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undo: { marginVertical: -space.xs, marginHorizontal: -space.sm },
  failure: { padding: space.sm, paddingTop: 0 },
});
