import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { PourDetail } from '../../models/pour';
import { useAppNavigation } from '../../navigation/routes';
import { spacing, useHasLargeText } from '../../theme/layout';
import { AttemptsSection } from './AttemptsSection';
import { DetailHeader, HEADER_HEIGHT } from './DetailHeader';
import { NotesSection } from './NotesSection';
import { OverviewSection } from './OverviewSection';
import { PhotoSection } from './photos/PhotoSection';
import type { PourAction } from './PourActionModal';
import { RecipeSection } from './RecipeSection';
import { SaleSection } from './sale/SaleSection';
import type { DetailLayout } from './useDetailLayout';

const PLACEHOLDER_HEIGHT = 280;

type DetailContentProps = {
  pour: PourDetail;
  layout: DetailLayout;
  isPane: boolean;
  onAction: (kind: PourAction['kind']) => void;
};

export function DetailContent({ pour, layout, isPane, onAction }: DetailContentProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const photoHeight = pour.photos.length > 0 ? layout.photoHeight : PLACEHOLDER_HEIGHT;
  const solidHeaderOffset = photoHeight - insets.top - HEADER_HEIGHT;

  const buttons = (
    <>
      <Button
        variant="neutral"
        isExpanded={hasLargeText}
        label={t(pour.sale ? 'sale.edit' : 'sale.markSold')}
        onPress={() => onAction('sale')}
      />
      <Button
        isExpanded
        icon="repeat-variant"
        label={t('detail.pourAgain')}
        onPress={() => navigation.navigate('PourAgain', { pourId: pour.id })}
      />
    </>
  );

  return (
    <>
      <DetailHeader pour={pour} isPane={isPane} isSolid={isHeaderSolid} onOpenMenu={() => onAction('menu')} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={event => setIsHeaderSolid(event.nativeEvent.contentOffset.y > solidHeaderOffset)}
      >
        <PhotoSection pour={pour} size={{ width: layout.width, height: photoHeight }} />
        <View style={styles.columns}>
          <View style={styles.column}>
            <View style={styles.overview}>
              <OverviewSection pour={pour} />
              {isPane && <ButtonRow>{buttons}</ButtonRow>}
            </View>
            {!layout.hasTwoColumns && <RecipeSection pour={pour} />}
            <NotesSection pour={pour} />
            {pour.sale && <SaleSection sale={pour.sale} />}
            <AttemptsSection pour={pour} />
          </View>
          {layout.hasTwoColumns && (
            <View style={[styles.column, styles.recipeColumn]}>
              <RecipeSection pour={pour} />
            </View>
          )}
        </View>
      </ScrollView>
      {!isPane && <ActionBar>{buttons}</ActionBar>}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.extraLarge, padding: spacing.screen },
  column: { flex: 1, gap: spacing.extraLarge },
  recipeColumn: { paddingTop: spacing.small },
  overview: { gap: spacing.large },
});
