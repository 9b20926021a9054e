import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { signInWithBroker } from '../../services/session/signIn';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { SignInPurpose } from '../../store/slices/signInSlice';
import { space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The MitID button, below the last failure. MitID prescribes its label, so it is also the retry. */
export function MitIdSignIn({ purpose }: { purpose: SignInPurpose }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isRunning, failure } = useAppSelector(state => state.signIn);
  return (
    <>
      {failure && <Callout announced message={t(`join.failure.${failure}`)} />}
      <Touchable
        aria-busy={isRunning}
        onPress={() => void dispatch(signInWithBroker(purpose))}
        style={styles.button}
      >
        {isRunning && (
          <ActivityIndicator aria-hidden color={brandColors.white} />
        )}
        <Text
          variant="label"
          color={brandColors.white}
          centered
          style={styles.label}
        >
          {t('join.signIn')}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  // MitID prescribes the color, the height and the corner radius.
  button: {
    backgroundColor: brandColors.mitId,
    minHeight: 48,
    borderRadius: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  label: { flexShrink: 1 },
});
