import { createElement, useEffect, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Like the Modal mock of the Jest preset, but also calls `onDismiss` on iOS, as the native view does. */
export function FakeModal(props: ModalProps) {
  const { visible = true, onDismiss } = props;
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    const isDismissed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (isDismissed && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
