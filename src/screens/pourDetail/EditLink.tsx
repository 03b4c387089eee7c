import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';

/** The "Edit" button beside a section title. `accessibilityLabel` also names the section. */
export function EditLink(props: { accessibilityLabel: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      isEdgeAligned
      variant="text"
      size="small"
      label={t('common.edit')}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the title row, so that sections have equal spacing with and without it.
  button: { marginVertical: -10 },
});
