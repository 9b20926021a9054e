import {
  INVITE_CODE_LENGTH,
  inviteCodeRequestSchema,
  normalizeInviteCode,
} from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  useLookUpInviteCodeMutation,
  useRequestLinkMutation,
} from '../../api/circleApi';
import { MemberRow } from '../../components/circle/MemberRow';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCircleFailure } from '../../i18n/formatCircleFailure';
import { formatName } from '../../i18n/formatName';
import type { ScreenProps } from '../../navigation/routes';
import { typeScale } from '../../theme/typeScale';

/** Shows the verified name behind a code before the request is sent. */
export function AddContactScreen({ navigation }: ScreenProps<'AddContact'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const [lookUpInviteCode, lookup] = useLookUpInviteCodeMutation();
  const [requestLink, request] = useRequestLinkMutation();
  const code = normalizeInviteCode(text);
  const member = lookup.data;
  const error = request.error ?? lookup.error;
  useAnnouncement(member ? formatName(t, member.displayName) : null);

  function changeText(newText: string): void {
    setText(newText);
    setIsMalformed(false);
    lookup.reset();
    request.reset();
  }

  function submitCode(): void {
    if (inviteCodeRequestSchema.safeParse({ code }).success) {
      Keyboard.dismiss();
      void lookUpInviteCode(code);
    } else {
      setIsMalformed(true);
    }
  }

  async function sendRequest(): Promise<void> {
    if ((await requestLink(code)).data && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<TitleBar title={t('circle.add.title')} />}
      footer={
        member ? (
          <Button
            icon="person-add"
            label={t('circle.add.send')}
            busy={request.isLoading}
            onPress={() => void sendRequest()}
          />
        ) : (
          <Button
            label={t('common.continue')}
            busy={lookup.isLoading}
            onPress={submitCode}
          />
        )
      }
    >
      <Text>{t('circle.add.explanation')}</Text>
      <TextField
        label={t('circle.add.label')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        errorMessage={
          isMalformed
            ? t('circle.add.malformed', { length: INVITE_CODE_LENGTH })
            : error && formatCircleFailure(t, error)
        }
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
      />
      {member && (
        <>
          <ListGroup>
            <MemberRow member={member} />
          </ListGroup>
          <Text variant="detail">{t('circle.add.consequence')}</Text>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typeScale.title.fontFamily,
    fontSize: typeScale.title.fontSize,
    letterSpacing: 2,
  },
});
