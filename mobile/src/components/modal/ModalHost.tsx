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

interface Modal {
  content: ReactNode;
  /** A dialog lies above every sheet, also one that opens after it. */
  isDialog: boolean;
}

type SetModal = (id: string, modal: Modal | null) => void;

const ModalContext = createContext<SetModal | null>(null);
export const IsTopModalContext = createContext(true);

/**
 * Draws sheets and dialogs above `children`. React Native's `Modal` is not used because iOS presents
 * one view controller at a time: a dialog, picker or share sheet opened from a closing `Modal` fails.
 */
export function ModalHost({ children }: { children: ReactNode }) {
  const [modals, setModals] = useState<ReadonlyMap<string, Modal>>(new Map());
  const setModal = useCallback<SetModal>((id, modal) => {
    setModals((previousModals) => {
      const nextModals = new Map(previousModals);
      if (modal === null) nextModals.delete(id);
      else nextModals.set(id, modal);
      return nextModals;
    });
  }, []);
  const sheets = [...modals].filter(([, { isDialog }]) => !isDialog);
  const dialogs = [...modals].filter(([, { isDialog }]) => isDialog);

  return (
    <ModalContext value={setModal}>
      <View collapsable={false} aria-hidden={modals.size > 0} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {[...sheets, ...dialogs].map(([id, { content }], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < modals.size - 1}
          style={StyleSheet.absoluteFill}
        >
          <IsTopModalContext value={index === modals.size - 1}>{content}</IsTopModalContext>
        </View>
      ))}
    </ModalContext>
  );
}

/** Renders `children` in the `ModalHost`, outside the context of the current screen. */
export function ModalPortal({
  children,
  isDialog = false,
}: {
  children: ReactNode;
  isDialog?: boolean;
}) {
  const id = useId();
  const setModal = use(ModalContext);
  if (!setModal) throw new Error('ModalPortal has no ModalHost above it');
  // `KeyboardAvoidingView` does not avoid a keyboard that is already open when it mounts.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(
    () => setModal(id, { content: children, isDialog }),
    [setModal, id, children, isDialog],
  );
  useLayoutEffect(() => () => setModal(id, null), [setModal, id]);
  return null;
}
