import { isHazard } from '@forcella/core/analysis/hazard';
import type {
  Alternative,
  AlternativeKind,
  AlternativeResult,
} from '@forcella/core/guidance/rerouting/alternative';
import {
  mdiBus,
  mdiCheckCircle,
  mdiFlagOutline,
  mdiHomeRoof,
  mdiMinusCircleOutline,
  mdiShoePrint,
} from '@mdi/js';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { formatHardestGrade } from '../../i18n/analysisText';
import {
  formatAlternativeName,
  listAlternativeWarnings,
} from '../../i18n/instructions/reroutingText';
import { formatClimb, markAsMinimum } from '../../i18n/statisticText';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ICONS: Record<AlternativeKind, string> = {
  detour: mdiMinusCircleOutline,
  start: mdiFlagOutline,
  retrace: mdiShoePrint,
  shelter: mdiHomeRoof,
  road: mdiBus,
};

function formatDifficulty(
  t: TFunction,
  { hardestGrade, isForExperts, uncertainty }: Alternative,
): string {
  if (!hardestGrade)
    return t(uncertainty ? `analysis.summary.part.${uncertainty}` : 'analysis.summary.roads');
  return t(`analysis.summary.grade.${uncertainty ?? 'certain'}`, {
    grade: formatHardestGrade(t, hardestGrade, isForExperts),
  });
}

function AlternativeDetails({ alternative }: { alternative: Alternative }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { distanceM, ascentM, durationSec, elevationCoverage, destination, hardestGrade } =
    alternative;
  const distance = formatter.formatDistance(distanceM);
  const ascent = formatClimb(formatter, ascentM, elevationCoverage);
  const duration = markAsMinimum(formatter.formatDuration(durationSec), elevationCoverage);
  const metrics = [distance, `↑ ${ascent}`, duration].map((text) => text.replace(/ /g, '\u00a0'));
  const name = destination && formatAlternativeName(t, destination);
  return (
    <>
      <AppText variant="detail">{metrics.join(' · ')}</AppText>
      <AppText variant="detail" color="textMuted">
        {name && `${name} · `}
        <AppText variant="detail" color={isHazard(hardestGrade) ? 'warning' : 'textMuted'}>
          {formatDifficulty(t, alternative)}
        </AppText>
      </AppText>
      {listAlternativeWarnings(t, alternative).map((warning) => (
        <AppText key={warning} variant="detail" color="warning">
          {warning}
        </AppText>
      ))}
    </>
  );
}

function formatStatus(
  t: TFunction,
  result: Exclude<AlternativeResult, Alternative> | undefined,
): string {
  if (!result) return t('rerouting.plan.searching');
  return result.status === 'reached'
    ? t('rerouting.plan.reached')
    : t(`rerouting.problem.${result.reason}`);
}

interface AlternativeCardProps {
  kind: AlternativeKind;
  /** `undefined` during the search. */
  result: AlternativeResult | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export function AlternativeCard({ kind, result, isSelected, onSelect }: AlternativeCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFound = result?.status === 'found';
  const content = (
    <>
      <Icon
        path={isSelected ? mdiCheckCircle : ICONS[kind]}
        size={24}
        color={isFound ? 'secondary' : 'textMuted'}
      />
      <View style={styles.texts}>
        <AppText color={isFound ? 'text' : 'textMuted'} style={styles.title}>
          {t(`rerouting.plan.kind.${kind}`)}
        </AppText>
        {isFound ? (
          <AlternativeDetails alternative={result} />
        ) : (
          <AppText variant="detail" color="textMuted">
            {formatStatus(t, result)}
          </AppText>
        )}
      </View>
    </>
  );
  if (!isFound) {
    return (
      <View accessible style={styles.card}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected ? styles.selected : styles.found]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  // `minHeight` is the height of a card with a result, which prevents a layout shift when it
  // arrives.
  card: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  found: { backgroundColor: colors.surface },
  selected: { backgroundColor: colors.primarySoft, borderColor: colors.secondary },
  texts: { flex: 1 },
  title: { fontWeight: '700' },
}));
