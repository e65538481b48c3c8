import { mdiMapMarkerPath } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ActionRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { RouteReference } from '../../hooks/useReferencedRoute';
import { useStoreSelection } from '../../hooks/useStoreState';

interface RouteChooserProps {
  variant: 'button' | 'icon';
  onChange: (reference: RouteReference) => void;
}

/** A control that opens the list of the user's routes. */
export function RouteChooser({ variant, onChange }: RouteChooserProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const summaries = useStoreSelection(useStores().routes, (state) => state.summaries);
  const [isOpen, setIsOpen] = useState(false);
  if (summaries.length === 0) {
    return (
      variant === 'button' && (
        <Notice icon={mdiMapMarkerPath} message={t('terrain.shadow.noRoutesHint')} />
      )
    );
  }

  function chooseRoute(routeId: string): void {
    setIsOpen(false);
    onChange({ routeId });
  }

  const Control = variant === 'button' ? Button : IconButton;
  const label = t('terrain.shadow.chooseRoute');
  return (
    <>
      <Control icon={mdiMapMarkerPath} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} hasOwnScroll onClose={() => setIsOpen(false)}>
          <FlatList
            data={summaries}
            renderItem={({ item: { id, name, activity, distanceM } }) => (
              <ActionRow
                icon={ACTIVITY_ICONS[activity]}
                title={name}
                subtitle={formatDistance(distanceM)}
                onPress={() => chooseRoute(id)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
