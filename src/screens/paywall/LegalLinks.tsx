import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      {DOCUMENT_IDS.map(documentId => (
        <Touchable
          key={documentId}
          onPress={() => navigation.navigate('Legal', { documentId })}
          style={styles.link}
        >
          <AppText variant="caption" color="onSurfaceVariant" style={styles.label}>
            {t(`legal.${documentId}.linkLabel`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.medium },
  label: { textDecorationLine: 'underline' },
});
