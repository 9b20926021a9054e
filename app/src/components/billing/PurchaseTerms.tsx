import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStorefront } from '../../hooks/useStorefront';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function PurchaseTerms() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storeName } = useStorefront();
  return (
    <View>
      <Text variant="caption" centered>
        {t('billing.renewalTerms', { storeName })}
      </Text>
      <View style={styles.links}>
        {DOCUMENTS.map(document => (
          <Button
            key={document}
            variant="link"
            size="small"
            label={t(`about.${document}`)}
            onPress={() => navigation.navigate('LegalDocument', { document })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
});
