import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatters } from '../../i18n/I18nProvider';
import type { ComparedProperty, Comparison } from '../../models/comparison/compareAttempts';
import type { Pair } from '../../models/comparison/linePairs';
import type { PourDetail } from '../../models/pour';
import { roundAboveZero } from '../../utils/rounding';
import { ChangeRow } from './ChangeRow';
import { LineChangeRow } from './LineChangeRow';
import { usePropertyFormatter } from './usePropertyFormatter';

const PROPERTY_ICONS: Record<ComparedProperty, IconName> = {
  technique: 'waves',
  surfaceType: 'layers-outline',
  size: 'ruler-square',
};

export function ChangesSection({
  comparison,
  earlier,
  later,
}: Pair<PourDetail> & { comparison: Comparison }) {
  const { t } = useTranslation();
  const { formatLineName, formatNumber } = useFormatters();
  const formatProperty = usePropertyFormatter();
  const { changedProperties, hasMultiplier, lineChanges, orderChange, renamedMixes } = comparison;
  const scaleFactor = roundAboveZero(comparison.scaleFactor, 2);
  const mixes = [...earlier.recipe.mixes, ...later.recipe.mixes];

  const rows = [
    ...changedProperties.map(property => (
      <ChangeRow
        key={property}
        title={t(`compare.properties.${property}`)}
        leading={<IconCircle icon={PROPERTY_ICONS[property]} />}
        earlier={formatProperty(earlier, property)}
        later={formatProperty(later, property)}
      />
    )),
    hasMultiplier && (
      <ChangeRow
        key="multiplier"
        title={t('compare.batchSize')}
        leading={<IconCircle icon="scale" />}
        earlier={t('terms.scaleFactor', { scaleFactor: formatNumber(1) })}
        later={t('terms.scaleFactor', { scaleFactor: formatNumber(scaleFactor) })}
      />
    ),
    ...lineChanges.map(change => (
      <LineChangeRow key={`${change.kind}:${change.line.id}`} change={change} mixes={mixes} />
    )),
    ...renamedMixes.map(pair => (
      <ChangeRow
        key={pair.later.id}
        title={t('compare.mixName')}
        leading={<IconCircle icon="link-variant" />}
        earlier={pair.earlier.name}
        later={pair.later.name}
      />
    )),
    orderChange && (
      <ChangeRow
        key="order"
        title={t('compare.pouringOrder')}
        leading={<IconCircle icon="swap-vertical" />}
        earlier={orderChange.earlier.map(formatLineName).join(', ')}
        later={orderChange.later.map(formatLineName).join(', ')}
      />
    ),
  ].filter(Boolean);

  return (
    <Section title={t('compare.changes')}>
      <ListGroup>
        {rows.length > 0 ? (
          rows
        ) : (
          <ListRow
            title={t('compare.noChanges')}
            subtitle={t('compare.noChangesHint')}
            leading={<IconCircle icon="equal" />}
          />
        )}
      </ListGroup>
      {scaleFactor !== 1 && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('compare.scaledHint', { title: earlier.title, scaleFactor: formatNumber(scaleFactor) })}
        </AppText>
      )}
    </Section>
  );
}
