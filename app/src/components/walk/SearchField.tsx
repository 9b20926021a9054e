import { MAX_SEARCH_TEXT_LENGTH } from '@bavn/protocol';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFocusProps } from '../../hooks/useFocusProps';
import { elevations, radii, sizes, space } from '../../theme/metrics';
import { TextRendererContext } from '../../theme/textRenderer';
import { fontFamilies, typeScale } from '../../theme/typeScale';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

/** The height that the field covers at the top of its parent. */
export const SEARCH_FIELD_INSET = space.md + sizes.button;
const MAX_FONT_SCALE = 1.5;

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

export function SearchField({ text, onChangeText, onClear }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { TextInput } = useContext(TextRendererContext);
  const focusProps = useFocusProps();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: palette.card,
          borderColor: isFocused ? palette.action : palette.line,
        },
      ]}
    >
      <Icon name="search" color={palette.quietText} />
      <TextInput
        role="searchbox"
        aria-label={t('walk.search.label')}
        placeholder={t('walk.search.label')}
        placeholderTextColor={palette.quietText}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...focusProps}
        style={[styles.input, { color: palette.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('walk.search.clear')}
          color={palette.quietText}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    zIndex: 1,
    top: space.md,
    left: space.lg,
    right: space.lg,
    height: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    boxShadow: elevations.floating,
  },
  input: {
    flex: 1,
    minWidth: 0,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    height: sizes.touchTarget,
    paddingHorizontal: space.xs,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.label.fontSize,
  },
});
