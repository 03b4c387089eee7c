import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { AppText } from '../../components/AppText';
import { GoToButton } from '../../components/GoToButton';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { useRowDragProps } from '../../components/useRowDragProps';
import { MAX_GO_TO_COUNT, type TechniqueSummary } from '../../models/technique';
import { centeredColumn, spacing } from '../../theme/layout';
import { useGoToTechniques } from '../shared/useGoToTechniques';
import { GoToRow } from './GoToRow';
import { TechniqueRow } from './TechniqueRow';

type TechniqueListProps = {
  techniques: TechniqueSummary[];
  onOpenMenu: (technique: TechniqueSummary) => void;
};

/** Lists each technique once: the Go-To techniques as draggable rows, and the others below them. */
export function TechniqueList({ techniques, onOpenMenu }: TechniqueListProps) {
  const { t } = useTranslation();
  const { goToTechniques, saveGoToIds, toggleGoTo, moveGoTo } = useGoToTechniques(techniques);
  const dragProps = useRowDragProps<TechniqueSummary>(rows => saveGoToIds(rows.map(row => row.id)));
  const otherTechniques = techniques.filter(technique => technique.goToOrder === null);

  function renderSection(title: string, sectionTechniques: TechniqueSummary[]) {
    if (sectionTechniques.length === 0) return null;
    return (
      <Section title={title}>
        <ListGroup>
          {sectionTechniques.map(technique => (
            <TechniqueRow
              key={technique.id}
              technique={technique}
              trailing={!technique.isCurated && <Icon name="dots-horizontal" />}
              accessory={<GoToButton technique={technique} onPress={() => toggleGoTo(technique.id)} />}
              onPress={technique.isCurated ? undefined : () => onOpenMenu(technique)}
            />
          ))}
        </ListGroup>
      </Section>
    );
  }

  const goToCount = (
    <AppText variant="secondary" color="onSurfaceVariant">
      {t('techniques.goToCount', { count: goToTechniques.length, maxCount: MAX_GO_TO_COUNT })}
    </AppText>
  );
  return (
    <DraggableFlatList
      data={goToTechniques}
      keyExtractor={technique => technique.id}
      renderItem={({ item, drag, isActive }) => (
        <GoToRow
          technique={item}
          isFirst={item === goToTechniques[0]}
          isLast={item === goToTechniques.at(-1)}
          isDragging={isActive}
          onDragStart={drag}
          onMove={offset => moveGoTo(item.id, offset)}
          onOpenMenu={() => onOpenMenu(item)}
          onToggleGoTo={() => toggleGoTo(item.id)}
        />
      )}
      {...dragProps}
      ListHeaderComponent={
        <Section title={t('techniques.goToSection')} trailing={goToCount}>
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.hint}>
            {t(goToTechniques.length > 1 ? 'techniques.goToHint' : 'techniques.goToEmptyHint')}
          </AppText>
        </Section>
      }
      ListFooterComponent={
        <>
          {renderSection(
            t('techniques.customSection'),
            otherTechniques.filter(technique => !technique.isCurated),
          )}
          {renderSection(
            t('techniques.curatedSection'),
            otherTechniques.filter(technique => technique.isCurated),
          )}
        </>
      }
      ListFooterComponentStyle={styles.footer}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...centeredColumn, paddingHorizontal: spacing.screen, paddingVertical: spacing.medium },
  hint: { marginTop: -spacing.small, marginBottom: spacing.medium },
  footer: { gap: spacing.extraLarge, paddingTop: spacing.extraLarge },
});
