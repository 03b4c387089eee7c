import { Icon, type IconName } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';
import { useModalController } from './useModalController';

export type MenuItem = {
  label: string;
  icon: IconName;
  /** Called after the sheet has been dismissed. */
  onSelect: () => void;
  /** When defined, the item is one option of a single choice. */
  isChecked?: boolean;
  isDestructive?: boolean;
};

type MenuSheetProps = { title: string; items: MenuItem[]; onClosed: () => void };

export function MenuSheet({ title, items, onClosed }: MenuSheetProps) {
  const controller = useModalController(onClosed);
  return (
    <BottomSheet controller={controller} title={title}>
      <ListGroup>
        {items.map(({ label, icon, onSelect, isChecked, isDestructive }) => (
          <ListRow
            key={label}
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-checked={isChecked}
            title={label}
            titleColor={isDestructive ? 'error' : undefined}
            leading={<Icon name={icon} color={isDestructive ? 'error' : undefined} />}
            trailing={isChecked && <Icon name="check" color="primary" />}
            onPress={() => controller.closeModal(onSelect)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
