import { mdiAlertOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { useStores } from '../../context/AppContext';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useStoreSelection } from '../../hooks/useStoreState';

interface CorruptRouteProps {
  routeId: string;
  /** The route can then be intact, so the page does not offer to delete it. */
  isReadFailure: boolean;
  onRetry: () => void;
}

/** The page of a route whose content cannot be read. */
export function CorruptRoute({ routeId, isReadFailure, onRetry }: CorruptRouteProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useStoreSelection(useStores().routes, ({ summaries }) =>
    summaries.find(({ id }) => id === routeId),
  );
  const deletion = useConfirmedDeletion(() => navigation.goBack());
  return (
    <StackScreen title={summary?.name ?? t('routes.detail.title')}>
      <EmptyState
        icon={mdiAlertOutline}
        title={t('routes.detail.corrupt')}
        message={t(isReadFailure ? 'routes.detail.readFailureHint' : 'routes.detail.corruptHint')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {summary && !isReadFailure && (
          <Button
            variant="plainDanger"
            label={t('common.delete')}
            onPress={() => deletion.runAction(summary)}
          />
        )}
      </EmptyState>
    </StackScreen>
  );
}
