import { ACTIVITIES, type Activity } from '@forcella/core/model/activity';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from './activityIcons';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

interface ActivityPickerProps {
  /** `radio` for one activity, `checkbox` for several. */
  role: 'radio' | 'checkbox';
  activities?: readonly Activity[];
  selectedActivities: readonly Activity[];
  onPress: (activity: Activity) => void;
}

export function ActivityPicker({
  role,
  activities = ACTIVITIES,
  selectedActivities,
  onPress,
}: ActivityPickerProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {activities.map((activity) => (
        <Chip
          key={activity}
          role={role}
          icon={ACTIVITY_ICONS[activity]}
          label={t(`common.activity.${activity}`)}
          isSelected={selectedActivities.includes(activity)}
          onPress={() => onPress(activity)}
        />
      ))}
    </ChipGroup>
  );
}
