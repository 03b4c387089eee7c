import { useState } from 'react';
import type { DragEndParams } from 'react-native-draggable-flatlist';
import { useServices } from '../services/platformContext';

// The drag and scroll gestures compete. Scrolling must activate first, except while a row is held.
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };

/** Returns the gesture and haptic props of a vertical DraggableFlatList. */
export function useRowDragProps<Item>(onReorder: (items: Item[]) => void) {
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  return {
    activationDistance: isDragging ? ACTIVATION_DISTANCES.dragging : ACTIVATION_DISTANCES.idle,
    onDragBegin() {
      haptics.playSelection();
      setIsDragging(true);
    },
    onPlaceholderIndexChange: () => haptics.playSelection(),
    onDragEnd({ from, to, data }: DragEndParams<Item>) {
      setIsDragging(false);
      if (from !== to) onReorder(data);
    },
  };
}
