import { useTranslation } from 'react-i18next';
import { RecipeLineIcon } from '../../components/recipe/RecipeLineIcon';
import { useFormatters } from '../../i18n/I18nProvider';
import type { LineChange } from '../../models/comparison/compareAttempts';
import { isPerCupLine, type Mix, type RecipeLine } from '../../models/recipe';
import { ChangeRow } from './ChangeRow';

/** `mixes` holds the mixes of both attempts. */
export function LineChangeRow({ change, mixes }: { change: LineChange; mixes: Mix[] }) {
  const { t } = useTranslation();
  const { formatAmount, formatLineName } = useFormatters();

  function formatGroup(line: RecipeLine): string {
    const mix = mixes.find(candidate => candidate.id === line.mixId);
    if (mix) return t('compare.inMix', { name: mix.name });
    return t(isPerCupLine(line) ? 'terms.inEachCup' : 'compare.outsideMix');
  }

  function formatRatio(ratioParts: number | null): string {
    return ratioParts === null ? t('compare.none') : formatAmount(ratioParts, 'parts');
  }

  function formatChange() {
    if (change.kind === 'ratio') {
      return {
        subtitle: t('compare.ratio'),
        earlier: formatRatio(change.earlier),
        later: formatRatio(change.later),
      };
    }

    const amount = formatAmount(change.line.amount, change.line.amountUnit);
    const group = formatGroup(change.line);
    const subtitle = change.line.mixId ? group : undefined;
    if (change.kind !== 'edited') {
      return change.kind === 'added'
        ? { subtitle, earlier: t('compare.none'), later: amount }
        : { subtitle, earlier: amount, later: t('compare.none') };
    }

    const { earlierLine, isAmountChanged, isMoved } = change;
    const groups = { earlier: formatGroup(earlierLine), later: group };
    if (!isAmountChanged) return groups;
    return {
      subtitle: isMoved ? t('compare.groupChange', groups) : subtitle,
      earlier: formatAmount(earlierLine.amount, earlierLine.amountUnit),
      later: amount,
    };
  }

  return (
    <ChangeRow
      title={formatLineName(change.line)}
      leading={<RecipeLineIcon line={change.line} />}
      {...formatChange()}
    />
  );
}
