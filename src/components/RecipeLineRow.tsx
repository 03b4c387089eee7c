import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/I18nProvider';
import type { RecipeLine } from '../models/recipe';
import { AppText } from './AppText';
import { ListRow, type ListRowProps } from './ListRow';
import { RecipeLineIcon } from './RecipeLineIcon';

/** `rowProps` override the default icon, labels and amount. */
export function RecipeLineRow({ line, ...rowProps }: { line: RecipeLine } & Partial<ListRowProps>) {
  const { t } = useTranslation();
  const { formatAmount, formatLineName } = useFormatters();
  const isInParts = line.amountUnit === 'parts';

  const details: string[] = [];
  if (line.kind === 'paint') details.push(line.paint.brand);
  else if (line.isPerCup)
    details.push(t(isInParts && line.amount !== null ? 'terms.perPartPaint' : 'terms.inEachCup'));
  if (line.ratioParts !== null && !isInParts)
    details.push(t('terms.ratio', { parts: formatAmount(line.ratioParts, 'parts') }));
  if (line.notes) details.push(line.notes);

  return (
    <ListRow
      title={formatLineName(line)}
      subtitle={details.join(' · ')}
      leading={<RecipeLineIcon line={line} />}
      trailing={<AppText variant="bodyStrong">{formatAmount(line.amount, line.amountUnit)}</AppText>}
      {...rowProps}
    />
  );
}
