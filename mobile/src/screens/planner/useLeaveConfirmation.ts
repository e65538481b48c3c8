import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';

export function useLeaveConfirmation(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planner, prompts } = useStores();
  const hasUnsavedChanges = useStoreSelection(planner, (state) => state.hasUnsavedChanges);

  async function confirmLeaving(): Promise<boolean> {
    // A save navigates before this hook has rendered again.
    if (!planner.getState().hasUnsavedChanges) return true;
    // Leaving guidance also removes the planner below it. The draft is stored and stays.
    if (!navigation.isFocused()) return true;
    const isCleared = planner.getState().plan.points.length === 0;
    const choice = await prompts.showChoiceDialog({
      title: t('planner.leave.title'),
      message: t(isCleared ? 'planner.leave.clearedMessage' : 'planner.leave.message'),
      choices: [
        { value: 'keep', label: t('planner.leave.keep') },
        { value: 'discard', label: t('common.discard'), variant: 'plainDanger' },
        { value: null, label: t('common.cancel'), variant: 'plain' },
      ],
    });
    if (choice === 'discard') planner.startEmptyPlan();
    return choice !== null;
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
