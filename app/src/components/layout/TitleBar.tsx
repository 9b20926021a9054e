import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props {
  title?: string;
  dismissal?: 'back' | 'close';
  trailing?: ReactNode;
}

export function TitleBar({ title, dismissal = 'back', trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={dismissal === 'back' ? 'arrow-back' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
});
