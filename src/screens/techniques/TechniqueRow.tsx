import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { PourCover } from '../../components/PourCover';
import type { TechniqueSummary } from '../../models/technique';
import { radii } from '../../theme/layout';

type TechniqueRowProps = Omit<ListRowProps, 'title'> & { technique: TechniqueSummary };

export function TechniqueRow({
  technique: { name, pourCount, coverFileName },
  ...rowProps
}: TechniqueRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      subtitle={pourCount > 0 ? t('common.pourCount', { count: pourCount }) : t('techniques.unused')}
      leading={<PourCover cover={{ coverFileName, swatchHexes: [] }} style={styles.cover} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 44, height: 44, borderRadius: radii.small },
});
