import { createObservable } from '../../events/observable';
import type { LocalizationStore } from '../localization/localizationStore';

type ChoiceVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'plainDanger';

interface DialogText {
  title: string;
  message: string;
}

interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant?: ChoiceVariant;
}

interface Dialog extends DialogText {
  buttons: { label: string; variant?: ChoiceVariant; onPress: () => void }[];
  dismissDialog: () => void;
}

interface PromptState {
  /** The first dialog is on screen; the others wait. */
  dialogs: readonly Dialog[];
  toast: { kind: 'success' | 'error'; message: string } | null;
}

/** The app's one dialog and one toast. Stores and screens both use them. */
export function createPromptStore(localization: LocalizationStore) {
  const { getState, setState, subscribe } = createObservable<PromptState>({
    dialogs: [],
    toast: null,
  });

  function setToast(toast: PromptState['toast']): void {
    setState({ ...getState(), toast });
  }

  /** Resolves to the chosen value, or to `null` when the user dismisses the dialog. */
  function showChoiceDialog<const Value>({
    choices,
    ...text
  }: DialogText & { choices: DialogChoice<Value>[] }): Promise<Value | null> {
    return new Promise((resolve) => {
      function closeDialog(value: Value | null): void {
        setState({
          ...getState(),
          dialogs: getState().dialogs.filter((other) => other !== dialog),
        });
        resolve(value);
      }
      const dialog: Dialog = {
        ...text,
        buttons: choices.map(({ label, variant, value }) => ({
          label,
          variant,
          onPress: () => closeDialog(value),
        })),
        dismissDialog: () => closeDialog(null),
      };
      setState({ ...getState(), dialogs: [...getState().dialogs, dialog] });
    });
  }

  async function showConfirmDialog({
    confirmLabel,
    isDestructive,
    ...text
  }: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
    const choices: DialogChoice<boolean>[] = [
      { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
      { label: localization.getState().t('common.cancel'), value: false, variant: 'plain' },
    ];
    return (await showChoiceDialog({ ...text, choices })) === true;
  }

  /** Resolves to false when the user dismisses the dialog without its button. */
  async function showMessage(text: DialogText): Promise<boolean> {
    const choices = [{ label: localization.getState().t('common.ok'), value: true }];
    return (await showChoiceDialog({ ...text, choices })) === true;
  }

  return {
    getState,
    subscribe,
    showChoiceDialog,
    showConfirmDialog,
    showMessage,
    showSuccess: (message: string) => setToast({ kind: 'success', message }),
    showError: (message: string) => setToast({ kind: 'error', message }),
    dismissToast: () => setToast(null),
    /** Withdraws the error `message` if it is on screen, and leaves any other toast. */
    dismissError: (message: string) => {
      if (getState().toast?.message === message) setToast(null);
    },
  };
}
