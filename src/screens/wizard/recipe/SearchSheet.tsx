import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/fields/SearchField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { ModalController } from '../../../components/modals/useModalController';
import { spacing } from '../../../theme/layout';

type SearchSheetProps = {
  controller: ModalController;
  title: string;
  searchFieldProps: ComponentProps<typeof SearchField>;
  children: ReactNode;
};

/** A full-height sheet with a search field above its results. */
export function SearchSheet({ controller, title, searchFieldProps, children }: SearchSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isFullHeight
      controller={controller}
      title={title}
      trailing={
        <Button isEdgeAligned label={t('common.done')} variant="text" onPress={controller.closeModal} />
      }
    >
      <SearchField {...searchFieldProps} style={styles.searchField} />
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screen, marginBottom: spacing.medium },
});
