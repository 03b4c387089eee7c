import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../i18n/I18nProvider';
import { MAX_LENGTH } from '../../models/surface';
import {
  getLengthText,
  getShapeDimensions,
  parseLength,
  setLengthText,
  type Dimension,
  type SurfaceInput,
} from '../../models/surfaceInput';
import { useServices } from '../../services/platformContext';
import { spacing } from '../../theme/layout';
import { FieldError } from '../fields/FieldError';
import { QuantityField } from '../fields/QuantityField';

const MIN_FIELD_WIDTH = 98;

type SurfaceLengthFieldsProps = { input: SurfaceInput; onChange: (input: SurfaceInput) => void };

/** The lengths of the selected shape in one row, with their error messages below it. */
export function SurfaceLengthFields({ input, onChange }: SurfaceLengthFieldsProps) {
  const { t } = useTranslation();
  const { formatQuantityError } = useFormatters();
  const { decimalSeparator } = useServices().locale;
  const { fontScale } = useWindowDimensions();
  const dimensions = getShapeDimensions(input.shape);
  const maxValue = MAX_LENGTH[input.unit];

  function renderField(dimension: Dimension) {
    const text = getLengthText(input, dimension, decimalSeparator);
    return (
      <QuantityField
        key={dimension}
        isErrorMessageHidden
        label={t(`surface.dimensions.${dimension}`)}
        placeholder={t('common.optional')}
        suffix={text === '' ? undefined : t(`terms.lengthUnits.${input.unit}`)}
        value={text}
        maxValue={maxValue}
        onChangeText={changedText => onChange(setLengthText(input, dimension, changedText))}
        style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}
      />
    );
  }

  function renderError(dimension: Dimension) {
    const quantityError = formatQuantityError(parseLength(input, dimension, decimalSeparator), maxValue);
    const isCopyOfWidth = input.shape === 'square' && dimension === 'height';
    if (quantityError === undefined || isCopyOfWidth) return null;
    const message = t('surface.lengthError', {
      dimension: t(`surface.dimensions.${dimension}`),
      message: quantityError,
    });
    return <FieldError key={dimension} message={message} />;
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>{dimensions.map(renderField)}</View>
      {dimensions.map(renderError)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
});
