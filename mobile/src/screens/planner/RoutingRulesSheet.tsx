import {
  DEFAULT_ACTIVITY_BY_PROFILE,
  ROUTING_PROFILES,
  type RoutingProfile,
} from '@forcella/core/model/activity';
import type { Grade } from '@forcella/core/model/grades';
import { setRules, type RuleChanges } from '@forcella/core/planner/editPlan';
import { formatLocalDate, getLocalNoonMs } from '@forcella/core/ways/closures';
import { LIMITS } from '@forcella/core/ways/difficulty';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { DateChip } from '../../components/DateChip';
import { RadioField } from '../../components/RadioField';
import type { Option } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';

export function getProfileIcon(profile: RoutingProfile): string {
  return ACTIVITY_ICONS[DEFAULT_ACTIVITY_BY_PROFILE[profile]];
}

/** The plan's profile, limit and date. Each change routes the plan again, and can be undone. */
export function RoutingRulesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { planner } = useStores();
  const { profile } = useStoreState(planner).plan;
  const { limit, date } = planner.getRules();
  const changeRules = (changes: RuleChanges) => planner.editPlan((plan) => setRules(plan, changes));
  const getGradeLabel = (grade: Grade) =>
    grade === 'viaFerrata' ? t('planner.rules.viaFerrata') : grade;

  return (
    <Sheet title={t('planner.profile.title')} onClose={onClose}>
      <ChoiceField
        label={t('common.activityLabel')}
        options={ROUTING_PROFILES.map((value) => ({
          value,
          icon: getProfileIcon(value),
          label: t(`common.profile.${value}`),
        }))}
        value={profile}
        description={t(`planner.profile.${profile}`)}
        onChange={(value) => changeRules({ profile: value })}
      />
      {LIMITS[profile].length > 1 && (
        <ChoiceField
          label={t('planner.rules.limit')}
          options={LIMITS[profile].map((value) => ({ value, label: getGradeLabel(value) }))}
          value={limit}
          description={`${t(`legend.names.${limit}`)}. ${t(`legend.descriptions.${limit}`)}`}
          onChange={(value) => changeRules({ limit: value })}
        />
      )}
      <View style={styles.date}>
        <AppText variant="label" color="textMuted">
          {t('planner.rules.date')}
        </AppText>
        <DateChip
          dayMs={getLocalNoonMs(date)}
          onChange={(dayMs) => changeRules({ date: formatLocalDate(dayMs) })}
        />
        <AppText variant="detail" color="textMuted">
          {t('planner.rules.dateHint')}
        </AppText>
      </View>
    </Sheet>
  );
}

interface ChoiceFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  /** Explains `value`. */
  description: string;
  onChange: (value: Value) => void;
}

function ChoiceField<Value>({
  label,
  options,
  value,
  description,
  onChange,
}: ChoiceFieldProps<Value>) {
  return (
    <RadioField label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            icon={option.icon}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
      <AppText variant="detail" color="textMuted">
        {description}
      </AppText>
    </RadioField>
  );
}

const styles = StyleSheet.create({ date: { alignItems: 'flex-start' } });
