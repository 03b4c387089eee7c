import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/I18nProvider';
import { getVisibleRatio, type RecipeLine } from '../../models/recipe';
import { AppText } from '../AppText';
import { ListRow, type ListRowProps } from '../ListRow';
import { RecipeLineIcon } from './RecipeLineIcon';

/** `rowProps` override the default icon, labels and amount. */
export function RecipeLineRow({ line, ...rowProps }: { line: RecipeLine } & Partial<ListRowProps>) {
  const { t } = useTranslation();
  const { formatAmount, formatLineCaption, formatLineName } = useFormatters();
  const ratioParts = getVisibleRatio(line);
  const ratioText = ratioParts !== null && t('terms.ratio', { parts: formatAmount(ratioParts, 'parts') });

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
