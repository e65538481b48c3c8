import { ACTIVITIES, getRoutingProfile } from '@forcella/core/model/activity';
import { truncateText } from '@forcella/core/model/name';
import { MAX_NAME_LENGTH } from '@forcella/core/model/route';
import { getPlanActivity } from '@forcella/core/planner/plan';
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
import { useSourceRoute } from './useSourceRoute';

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
  const { plan, isRouting } = useStoreState(planner);
  const source = useSourceRoute();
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
  const [activity, setActivity] = useState(getPlanActivity(plan));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasName = name.trim() !== '';

  const replaceable = isReplaceable(source) ? source : null;
  // The primary button replaces the source route only while `name` is unchanged.
  const isReplacingFirst = name.trim() === replaceable?.name;

  const save = useAsyncAction(async (shouldReplaceSource: boolean) => {
    setIsSubmitted(true);
    if (hasName) onSaved((await planner.savePlan({ name, activity, shouldReplaceSource })).id);
  });
  const firstLabel = isReplacingFirst ? 'planner.save.saveChanges' : 'planner.save.saveAsNew';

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
        {isRouting && <Notice message={t('planner.save.stillRouting')} />}
        {failedCount > 0 && (
          <Notice
            tone="warning"
            message={t('planner.save.failedSegments', { count: failedCount })}
          />
        )}
        {source && !isReplacingFirst && (
          <Notice message={t('planner.save.originalKept', { name: source.name })} />
        )}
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
        <Button
          label={t(replaceable ? firstLabel : 'common.save')}
          isDisabled={isRouting}
          isLoading={save.isRunning}
          onPress={() => save.runAction(isReplacingFirst)}
        />
        {replaceable && (
          <Button
            variant="plain"
            label={t(isReplacingFirst ? 'planner.save.saveAsNew' : 'planner.save.replace')}
            isDisabled={isRouting || save.isRunning}
            onPress={() => save.runAction(!isReplacingFirst)}
          />
        )}
      </ScreenFooter>
    </>
  );
}
