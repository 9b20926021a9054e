import {
  MAX_PROBLEM_REPORT_LENGTH,
  problemReportRequestSchema,
} from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { SuccessScreen } from '../../components/settings/SuccessScreen';
import { useCommand } from '../../hooks/useCommand';
import { usePorts } from '../../hooks/usePorts';
import { formatFailure } from '../../i18n/formatFailure';
import { sendProblemReport } from '../../services/account/sendProblemReport';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reportDraftChanged } from '../../store/slices/problemReportSlice';

export function ProblemReportScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { appVersion } = usePorts().deviceInfo;
  const draft = useAppSelector(state => state.problemReport.draft);
  const { runCommand, isPending, failure } = useCommand();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSent, setIsSent] = useState(false);
  const issue =
    problemReportRequestSchema.shape.text.safeParse(draft).error?.issues[0];

  function submitReport(): void {
    Keyboard.dismiss();
    setWasSubmitted(true);
    if (!issue) {
      runCommand(sendProblemReport(), () => setIsSent(true));
    }
  }

  function getErrorMessage(): string | undefined {
    if (issue?.code === 'too_big') {
      return t('settings.report.tooLong', {
        maxLength: MAX_PROBLEM_REPORT_LENGTH,
      });
    }
    if (issue && wasSubmitted) {
      return t('settings.report.empty');
    }
    return failure
      ? t('settings.report.notSent', { reason: formatFailure(t, failure) })
      : undefined;
  }

  if (isSent) {
    return (
      <SuccessScreen
        title={t('settings.report.sentTitle')}
        message={t('settings.report.sentMessage')}
      />
    );
  }
  return (
    <Screen
      header={<TitleBar title={t('settings.report.title')} />}
      footer={
        <Button
          label={t('settings.report.submit')}
          busy={isPending}
          onPress={submitReport}
        />
      }
    >
      <TextField
        label={t('settings.report.label')}
        placeholder={t('settings.report.placeholder')}
        value={draft}
        onChangeText={text => dispatch(reportDraftChanged(text))}
        errorMessage={getErrorMessage()}
        readOnly={isPending}
        multiline
        textAlignVertical="top"
        style={styles.input}
      />
      <Text variant="detail">
        {t('settings.report.attached', { appVersion })}
      </Text>
      <Text variant="detail">{t('settings.report.message')}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 144 } });
