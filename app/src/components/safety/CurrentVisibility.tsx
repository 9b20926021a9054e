import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAcceptedContacts } from '../../hooks/useAcceptedContacts';
import { formatList } from '../../i18n/formatList';
import { formatSubjectName } from '../../i18n/formatName';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import {
  isHelpingState,
  selectReceivedAlarms,
} from '../../store/selectors/alarmSelectors';
import { selectOwnRunningWalkId } from '../../store/selectors/walkSelectors';
import { Callout } from '../common/Callout';

function selectHelpedSenderNames(state: RootState): (string | null)[] {
  return selectReceivedAlarms(state)
    .filter(({ response }) => isHelpingState(response.state))
    .map(({ sender }) => sender.displayName);
}

/** Ignores an alarm that the duress PIN conceals, as every screen does. */
export function CurrentVisibility() {
  const { t } = useTranslation();
  const isWalking = useAppSelector(selectOwnRunningWalkId) !== undefined;
  const isCircleEmpty = useAcceptedContacts()?.length === 0;
  const senderNames = useAppSelector(selectHelpedSenderNames, shallowEqual);
  const names = formatList(
    t,
    senderNames.map(name => formatSubjectName(t, name)),
  );
  const sentences = [
    ...(isWalking && !isCircleEmpty
      ? [t('safety.visibility.now.walking')]
      : []),
    ...(names ? [t('safety.visibility.now.helping', { names })] : []),
  ];
  const title = t('safety.visibility.now.title');
  return sentences.length > 0 ? (
    <Callout
      tone="info"
      icon="visibility"
      title={title}
      message={sentences.join(' ')}
    />
  ) : (
    <Callout
      tone="safe"
      icon="visibility-off"
      title={title}
      message={t('safety.visibility.now.nobody')}
    />
  );
}
