import {
  ACTIVITIES,
  DEFAULT_ACTIVITY_BY_PROFILE,
  getRoutingProfile,
} from '@forcella/core/model/activity';
import { truncateText } from '@forcella/core/model/name';
import { MAX_NAME_LENGTH } from '@forcella/core/model/route';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityPicker } from '../../components/ActivityPicker';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RadioField } from '../../components/RadioField';
import { ScreenFooter, ScrollContent } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreState } from '../../hooks/useStoreState';
import { isReplaceable } from '../../stores/planner/plannerState';

export function SavePlanSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showRoute(routeId: string): void {
    onClose();
    // `popTo` reuses the detail screen that opened the planner, or else replaces the planner.
    navigation.dispatch(StackActions.popTo('RouteDetail', { routeId }));
  }

  return (
    <Sheet hasOwnScroll title={t('planner.save.title')} onClose={onClose}>
      <SavePlanForm onSaved={showRoute} />
    </Sheet>
  );
}

function SavePlanForm({ onSaved }: { onSaved: (routeId: string) => void }) {
  const { t } = useTranslation();
  const { planner } = useStores();
  const { plan, source } = useStoreState(planner);
  const original = isReplaceable(source) ? null : source;
  const activities = ACTIVITIES.filter(
    (candidate) => getRoutingProfile(candidate) === plan.profile,
  );
  const failedCount = plan.segments.filter(({ kind }) => kind === 'failed').length;

  const [name, setName] = useState(
    original
      ? truncateText(t('planner.save.copyName', { name: original.name }), MAX_NAME_LENGTH)
      : (source?.name ?? ''),
  );
  const [activity, setActivity] = useState(
    activities.find((candidate) => candidate === source?.activity) ??
      DEFAULT_ACTIVITY_BY_PROFILE[plan.profile],
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasName = name.trim() !== '';

  const save = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (hasName) onSaved((await planner.savePlan({ name, activity })).id);
  });

  return (
    <>
      <ScrollContent>
        <TextField
          autoFocus={!source}
          label={t('common.name')}
          value={name}
          onChangeText={setName}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          error={isSubmitted && !hasName ? t('common.nameRequired') : undefined}
        />
        {failedCount > 0 && (
          <Notice
            tone="warning"
            message={t('planner.save.failedSegments', { count: failedCount })}
          />
        )}
        {original && <Notice message={t('planner.save.originalKept', { name: original.name })} />}
        {activities.length > 1 && (
          <RadioField label={t('common.activityLabel')}>
            <ActivityPicker
              role="radio"
              activities={activities}
              selectedActivities={[activity]}
              onPress={setActivity}
            />
          </RadioField>
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
      </ScreenFooter>
    </>
  );
}
