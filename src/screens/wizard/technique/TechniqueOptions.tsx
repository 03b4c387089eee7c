import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../../components/fields/FormField';
import { GoToButton } from '../../../components/GoToButton';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { CURATED_TECHNIQUES } from '../../../models/curatedTechniques';
import type { TechniqueSummary } from '../../../models/technique';
import { spacing } from '../../../theme/layout';
import { useGoToTechniques } from '../../shared/useGoToTechniques';
import { GoToTiles } from './GoToTiles';

type TechniqueOptionsProps = {
  techniques: TechniqueSummary[];
  selectedId: string | null;
  onSelect: (techniqueId: string) => void;
};

export function TechniqueOptions({ techniques, selectedId, onSelect }: TechniqueOptionsProps) {
  const { t } = useTranslation();
  const { goToTechniques, toggleGoTo } = useGoToTechniques(techniques);
  const curatedTechniques = techniques.filter(technique => technique.isCurated);
  const customTechniques = techniques.filter(technique => !technique.isCurated);

  function renderRow(technique: TechniqueSummary) {
    const isSelected = technique.id === selectedId;
    const curatedId = CURATED_TECHNIQUES.find(({ id }) => id === technique.id)?.id;
    return (
      <ListRow
        key={technique.id}
        role="radio"
        aria-checked={isSelected}
        title={technique.name}
        subtitle={curatedId && t(`wizard.technique.descriptions.${curatedId}`)}
        leading={
          isSelected ? <Icon name="radiobox-marked" color="primary" /> : <Icon name="radiobox-blank" />
        }
        accessory={<GoToButton technique={technique} onPress={() => toggleGoTo(technique.id)} />}
        onPress={() => onSelect(technique.id)}
      />
    );
  }

  return (
    <View style={styles.sections}>
      <FormField label={t('techniques.goToSection')}>
        <GoToTiles techniques={goToTechniques} selectedId={selectedId} onSelect={onSelect} />
      </FormField>
      <FormField label={t('wizard.technique.curated')}>
        <ListGroup>{curatedTechniques.map(renderRow)}</ListGroup>
      </FormField>
      {customTechniques.length > 0 && (
        <FormField label={t('techniques.customSection')}>
          <ListGroup>{customTechniques.map(renderRow)}</ListGroup>
        </FormField>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.large },
});
