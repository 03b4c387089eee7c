import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { resetSearchAndFilters } from '../../store/gallerySlice';
import { useAppDispatch } from '../../store/hooks';

export function NoMatches() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = t('gallery.noMatches.title');
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <EmptyState icon="magnify" title={title} message={t('gallery.noMatches.message')}>
        <Button
          variant="tonal"
          label={t('gallery.noMatches.clear')}
          onPress={() => dispatch(resetSearchAndFilters({}))}
        />
      </EmptyState>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
