import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';

const TABS = [
  { name: 'Home', icon: 'home', labelKey: 'common.tabs.home' },
  { name: 'Circle', icon: 'groups', labelKey: 'common.tabs.circle' },
  { name: 'History', icon: 'history', labelKey: 'common.tabs.history' },
  { name: 'Settings', icon: 'settings', labelKey: 'common.tabs.settings' },
] as const;

/** "Indstillinger" must fit a quarter of a 320-point screen. */
const MAX_FONT_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderColor: palette.line,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? palette.action : palette.quietText;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} size={24} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
