import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { useListTechniquesQuery } from '../../store/techniqueApi';
import { centeredColumn, spacing } from '../../theme/layout';
import { TechniqueActionModal, type TechniqueAction } from './TechniqueActionModal';
import { TechniqueList } from './TechniqueList';

export function TechniquesScreen({ navigation }: RootScreenProps<'Techniques'>) {
  const { t } = useTranslation();
  const { data: techniques, isError, refetch } = useListTechniquesQuery();
  const [action, setAction] = useState<TechniqueAction | null>(null);

  function renderContent() {
    if (isError) return <ErrorState title={t('techniques.loadError')} onRetry={refetch} />;
    if (!techniques) return <ListSkeleton rowCount={8} style={styles.skeleton} />;
    return (
      <>
        <TechniqueList
          techniques={techniques}
          onOpenMenu={technique => setAction({ kind: 'menu', technique })}
        />
        <ActionBar>
          <Button
            isExpanded
            icon="plus"
            label={t('techniques.new')}
            onPress={() => setAction({ kind: 'create' })}
          />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('techniques.title')} onExit={navigation.goBack} />
      {renderContent()}
      {action && techniques && (
        <TechniqueActionModal action={action} techniques={techniques} onChange={setAction} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { ...centeredColumn, paddingHorizontal: spacing.screen, paddingTop: spacing.small },
});
