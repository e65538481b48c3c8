import type { RoutingProfile } from '@forcella/core/model/activity';
import type { Grades } from '@forcella/core/model/grades';
import { mdiHelpCircleOutline, mdiImageFilterHdr } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Badge } from '../../components/Badge';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { useTheme } from '../../styles/useTheme';

/** T3 and S3 need experience. */
const MIN_DEMANDING_GRADE = 3;

function getProfileGrade({ sacGrade, mtbGrade }: Grades, profile: RoutingProfile) {
  if (profile === 'hike' && sacGrade !== null) return { name: `T${sacGrade}`, level: sacGrade };
  if (profile === 'mtb' && mtbGrade !== null) return { name: `S${mtbGrade}`, level: mtbGrade };
  return null;
}

export function GradeBadges({ grades }: { grades: Grades }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { plan, isRouting } = useStoreState(useStores().planner);
  const grade = getProfileGrade(grades, plan.profile);

  return (
    <>
      {grade && (
        <Badge
          icon={mdiImageFilterHdr}
          tone={grade.level < MIN_DEMANDING_GRADE ? 'info' : 'warning'}
          label={t('planner.grade.hardest', { grade: grade.name })}
        />
      )}
      {grades.hasUngradedSections && (
        <Badge icon={mdiHelpCircleOutline} tone="warning" label={t('planner.grade.ungraded')} />
      )}
      {!grade && !grades.hasUngradedSections && !isRouting && (
        <Badge
          label={t(plan.profile === 'road' ? 'planner.grade.paved' : 'planner.grade.noTrails')}
        />
      )}
      {isRouting && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.secondary}
        />
      )}
    </>
  );
}
