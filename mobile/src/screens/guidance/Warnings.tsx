import { mdiBatteryAlertVariantOutline, mdiCloudOffOutline, mdiWeatherSunsetDown } from '@mdi/js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreSelection, useStoreState } from '../../hooks/useStoreState';

const WARNING_KINDS = [
  'batterySaver',
  'backgroundRestricted',
  'foregroundService',
  'backgroundOff',
  'speech',
  'storage',
  'batteryInsufficient',
  'afterSunset',
  'unknownSlopes',
  'missingJunctions',
  'offline',
] as const;
type WarningKind = (typeof WARNING_KINDS)[number];

const WARNING_ICONS: Partial<Record<WarningKind, string>> = {
  batteryInsufficient: mdiBatteryAlertVariantOutline,
  afterSunset: mdiWeatherSunsetDown,
  offline: mdiCloudOffOutline,
};

interface WarningsProps {
  missedSunsetMs: number | null;
  hasMissingTiles: boolean;
  hasUnknownSlopes: boolean;
  hasArrived: boolean;
}

/** Shows one warning at a time, most urgent first, until the user has acknowledged it. */
export const Warnings = memo(function Warnings({
  missedSunsetMs,
  hasMissingTiles,
  hasUnknownSlopes,
  hasArrived,
}: WarningsProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { guidance, recording, settings } = useStores();
  const faults = useStoreState(guidance.faults);
  const hasFlushFailed = useStoreSelection(recording, (state) => state.hasFlushFailed);
  const isRaised: Record<WarningKind, boolean> = {
    ...faults,
    ...useStoreState(guidance.powerWarnings),
    storage: faults.storage || hasFlushFailed,
    backgroundOff: useStoreSelection(settings, (state) => !state.backgroundLocation),
    afterSunset: missedSunsetMs !== null,
    unknownSlopes: hasUnknownSlopes && !hasArrived,
    missingJunctions: hasMissingTiles && !hasArrived,
    offline: !useIsOnline() && !hasArrived,
  };
  const dismissedKinds = useStoreSelection(guidance, (state) =>
    state.status === 'active' ? state.dismissedWarnings : null,
  );
  const kind = WARNING_KINDS.find(
    (candidate) => isRaised[candidate] && !dismissedKinds?.includes(candidate),
  );
  if (!kind) return null;

  return (
    <Notice
      tone="warning"
      icon={WARNING_ICONS[kind]}
      message={t(`guidance.warning.${kind}`, {
        time: missedSunsetMs && formatTime(missedSunsetMs),
      })}
      action={{
        label: t('common.ok'),
        onPress: () => guidance.dismissWarning(kind),
      }}
    />
  );
});
