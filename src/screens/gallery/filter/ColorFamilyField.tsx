import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FormField } from '../../../components/fields/FormField';
import { PaintSwatch } from '../../../components/paint/PaintSwatch';
import { SELECTION_INSET, SelectionOutline } from '../../../components/SelectionOutline';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/layout';
import { toggleItem } from '../../../utils/arrays';
import { COLOR_FAMILIES, COLOR_FAMILY_HEXES, type ColorFamily } from '../../../utils/colorFamilies';

type ColorFamilyFieldProps = { selectedFamilies: ColorFamily[]; onChange: (families: ColorFamily[]) => void };

export function ColorFamilyField({ selectedFamilies, onChange }: ColorFamilyFieldProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <FormField label={t('gallery.filter.color')}>
      <View style={styles.grid}>
        {COLOR_FAMILIES.map(family => {
          const isSelected = selectedFamilies.includes(family);
          return (
            <Touchable
              key={family}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onChange(toggleItem(selectedFamilies, family))}
              style={[styles.option, { minWidth: MIN_TOUCH_SIZE * fontScale }]}
            >
              <View style={styles.swatch}>
                <PaintSwatch hex={COLOR_FAMILY_HEXES[family]} size={32} />
                {isSelected && <SelectionOutline radius={radii.full} />}
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              >
                {t(`gallery.filter.colorFamilies.${family}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small },
  option: { flexGrow: 1, width: '16%', alignItems: 'center' },
  swatch: { margin: SELECTION_INSET },
});
