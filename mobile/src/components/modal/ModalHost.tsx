import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

type SetModal = (id: string, content: ReactNode | null) => void;

const ModalContext = createContext<SetModal | null>(null);

/**
 * Draws sheets and dialogs above `children`. React Native's `Modal` is not used because iOS presents
 * one view controller at a time: a dialog, picker or share sheet opened from a closing `Modal` fails.
 */
export function ModalHost({ children }: { children: ReactNode }) {
  const [modals, setModals] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setModal = useCallback<SetModal>((id, content) => {
    setModals((previousModals) => {
      const nextModals = new Map(previousModals);
      if (content === null) nextModals.delete(id);
      else nextModals.set(id, content);
      return nextModals;
    });
  }, []);

  return (
    <ModalContext value={setModal}>
      <View collapsable={false} aria-hidden={modals.size > 0} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {[...modals].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < modals.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </ModalContext>
  );
}

/** Renders `children` in the `ModalHost`, outside the context of the current screen. */
export function ModalPortal({ children }: { children: ReactNode }) {
  const id = useId();
  const setModal = use(ModalContext);
  if (!setModal) throw new Error('ModalPortal has no ModalHost above it');
  // `KeyboardAvoidingView` does not avoid a keyboard that is already open when it mounts.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => setModal(id, children), [setModal, id, children]);
  useLayoutEffect(() => () => setModal(id, null), [setModal, id]);
  return null;
}
