import type { MomentContent } from '@forcella/core/model/route';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { StackRouteProps } from '../screenParams';
import { MomentNoteSheet } from './MomentNoteSheet';
import { MomentPager } from './MomentPager';
import { useMoments } from './useMoments';

export function MomentGalleryScreen({ route: { params } }: StackRouteProps<'MomentGallery'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moments, deleteMoment, updateNote } = useMoments(params.routeId);
  const [initialMomentId, setInitialMomentId] = useState(params.momentId);
  const [editedMoment, setEditedMoment] = useState<MomentContent | null>(null);

  const deleteAndShowNeighbour = useAsyncAction(async (momentId: string) => {
    if (!moments || !(await deleteMoment(momentId))) return;
    const index = moments.findIndex(({ id }) => id === momentId);
    const neighbour = moments.at(index + 1) ?? moments.at(-2);
    if (neighbour) setInitialMomentId(neighbour.id);
    else navigation.goBack();
  });

  return (
    <StackScreen title={t('recording.moment.title')}>
      {moments ? (
        <MomentPager
          moments={moments}
          initialMomentId={initialMomentId}
          onEdit={setEditedMoment}
          onDelete={deleteAndShowNeighbour.runAction}
        />
      ) : (
        <LoadingState />
      )}
      {editedMoment && (
        <MomentNoteSheet
          moment={editedMoment}
          onSave={updateNote}
          onClose={() => setEditedMoment(null)}
        />
      )}
    </StackScreen>
  );
}
