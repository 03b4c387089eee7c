import { StyleSheet, View } from 'react-native';
import { PourCover } from '../../components/PourCover';
import { SELECTION_INSET, SelectionOutline } from '../../components/SelectionOutline';
import { radii } from '../../theme/layout';

type SelectableCoverProps = { fileName: string | null; width: number; height: number; isSelected: boolean };

export function SelectableCover({ fileName, width, height, isSelected }: SelectableCoverProps) {
  return (
    <View style={styles.container}>
      <PourCover cover={{ coverFileName: fileName }} style={{ width, height }} />
      {isSelected && <SelectionOutline radius={radii.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { margin: SELECTION_INSET },
});
