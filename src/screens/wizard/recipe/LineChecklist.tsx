import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { RecipeLineIcon } from '../../../components/recipe/RecipeLineIcon';
import { RecipeLineRow } from '../../../components/recipe/RecipeLineRow';
import type { RecipeLine } from '../../../models/recipe';
import { toggleItem } from '../../../utils/arrays';

type LineChecklistProps = {
  lines: RecipeLine[];
  selectedLineIds: string[];
  onChange: (selectedLineIds: string[]) => void;
};

export function LineChecklist({ lines, selectedLineIds, onChange }: LineChecklistProps) {
  return (
    <ListGroup>
      {lines.map(line => {
        const isSelected = selectedLineIds.includes(line.id);
        return (
          <RecipeLineRow
            key={line.id}
            line={line}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(selectedLineIds, line.id))}
            leading={
              <>
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  size={24}
                  color={isSelected ? 'primary' : undefined}
                />
                <RecipeLineIcon line={line} />
              </>
            }
          />
        );
      })}
    </ListGroup>
  );
}
