import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import type { RecipeLine } from '../../models/recipe';
import { AppText } from '../AppText';
import { ListRow, type ListRowProps } from '../ListRow';
import { RecipeLineIcon } from './RecipeLineIcon';

/** `rowProps` override the default icon, labels and amount. */
export function RecipeLineRow({ line, ...rowProps }: { line: RecipeLine } & Partial<ListRowProps>) {
  const { t } = useTranslation();
  const { formatAmount, formatLineCaption, formatLineName } = useFormatters();
  const hasRatio = line.ratioParts !== null && line.amountUnit !== 'parts';
  const ratioText = hasRatio && t('terms.ratio', { parts: formatAmount(line.ratioParts, 'parts') });

  return (
    <ListRow
      title={formatLineName(line)}
      subtitle={[formatLineCaption(line), ratioText, line.notes].filter(Boolean).join(' · ')}
      leading={<RecipeLineIcon line={line} />}
      trailing={<AppText variant="bodyStrong">{formatAmount(line.amount, line.amountUnit)}</AppText>}
      {...rowProps}
    />
  );
}
