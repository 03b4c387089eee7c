import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/modals/MenuSheet';
import { POUR_SORT_ORDERS, type PourSortOrder } from '../../models/galleryQuery';

const SORT_ICONS: Record<PourSortOrder, IconName> = {
  newest: 'calendar-blank-outline',
  oldest: 'history',
  rating: 'star-outline',
  title: 'sort-alphabetical-variant',
};

type SortButtonProps = { sortOrder: PourSortOrder; onChange: (sortOrder: PourSortOrder) => void };

export function SortButton({ sortOrder, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <>
      <IconButton icon="swap-vertical" label={t('gallery.sort.button')} onPress={openMenu} />
      {isMenuOpen && (
        <MenuSheet
          title={t('gallery.sort.title')}
          items={POUR_SORT_ORDERS.map(order => ({
            label: t(`gallery.sort.orders.${order}`),
            icon: SORT_ICONS[order],
            isChecked: order === sortOrder,
            onSelect: () => onChange(order),
          }))}
          onClosed={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
