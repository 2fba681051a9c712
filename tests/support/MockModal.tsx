import { createElement, useEffect, useRef } from 'react';
import { type ModalProps, Platform } from 'react-native';

/** Like the preset's mock, but calls `onDismiss` after closing, as the iOS modal does. */
export function MockModal(props: ModalProps) {
  const { visible = true, onDismiss } = props;
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (hasClosed && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
