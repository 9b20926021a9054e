import { type Language, languageSchema } from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { languageSelected } from '../../store/slices/preferencesSlice';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RadioCard } from '../common/RadioCard';
import { Text } from '../common/Text';
import { Sheet } from '../layout/Sheet';

export function LanguageRow({ savedLanguage }: { savedLanguage: Language }) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  const currentLanguage = languageSchema.parse(i18n.language);
  const isUnsaved = isOffline && currentLanguage !== savedLanguage;

  function selectLanguage(language: Language): void {
    dispatch(languageSelected(language));
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="language" />}
        title={t('settings.language.title')}
        detail={isUnsaved ? t('settings.language.unsaved') : undefined}
        trailing={t(`settings.language.${currentLanguage}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('settings.language.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text variant="detail">{t('settings.language.detail')}</Text>
          {languageSchema.options.map(language => (
            <RadioCard
              key={language}
              title={t(`settings.language.${language}`)}
              isSelected={language === currentLanguage}
              onSelect={() => selectLanguage(language)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
