import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { PaintSwatch } from '../../components/paint/PaintSwatch';
import { Section } from '../../components/Section';
import { useFormatters } from '../../i18n/I18nProvider';
import type { Comparison } from '../../models/comparison/compareAttempts';
import type { PourDetail } from '../../models/pour';
import { spacing } from '../../theme/layout';
import { usePropertyFormatter } from './usePropertyFormatter';

function StaticChip({ label, leading }: { label: string; leading?: ReactNode }) {
  return (
    <Card style={styles.chip}>
      {leading}
      <AppText variant="secondaryMedium" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

export function SimilaritiesSection({ comparison, pour }: { comparison: Comparison; pour: PourDetail }) {
  const { t } = useTranslation();
  const { formatLineName } = useFormatters();
  const formatProperty = usePropertyFormatter();
  const { unchangedProperties, unchangedLines } = comparison;
  if (unchangedProperties.length + unchangedLines.length === 0) return null;

  return (
    <Section title={t('compare.similarities')}>
      <ChipGroup>
        {unchangedProperties.map(property => (
          <StaticChip key={property} label={formatProperty(pour, property)} />
        ))}
        {unchangedLines.map(line => (
          <StaticChip
            key={line.id}
            label={formatLineName(line)}
            leading={line.kind === 'paint' && <PaintSwatch hex={line.paint.swatchHex} size={14} />}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.row,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
});
