import { createElevationProfile } from '@forcella/core/statistics/elevationProfile';
import { mdiCar, mdiFlagCheckered } from '@mdi/js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProfileChart } from '../../components/profile/ProfileChart';
import { RecordedStatistics } from '../../components/RecordedStatistics';
import { ListSection } from '../../components/Section';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import type { RecordingSession } from '../../stores/recording/recordingTypes';
import { SPACING } from '../../styles/theme';

/** With less than 100 m recorded beyond the destination, the option to include it is hidden. */
const MIN_DISTANCE_BEYOND_M = 100;

export function RecordingSummary({ session }: { session: RecordingSession }) {
  const { t } = useTranslation();
  const { recording } = useStores();
  const { formatDistance } = useFormatter();
  const { destination, isIncomplete } = session;
  const track = recording.getTrack();
  const profile = useMemo(() => createElevationProfile(track), [track]);
  const reload = useAsyncAction(recording.reloadState);
  return (
    <>
      {isIncomplete && (
        <Notice
          tone="warning"
          message={t('recording.incomplete')}
          action={{ label: t('common.retry'), onPress: reload.runAction }}
        />
      )}
      {destination && destination.distanceBeyondM >= MIN_DISTANCE_BEYOND_M && (
        <ListSection>
          <SwitchRow
            icon={destination.isDriveStart ? mdiCar : mdiFlagCheckered}
            title={t(
              `recording.save.${destination.isDriveStart ? 'endAtDrive' : 'endAtDestination'}`,
            )}
            subtitle={t(
              `recording.save.${destination.isEnd ? 'beyondLeftOut' : 'beyondIncluded'}`,
              {
                distance: formatDistance(destination.distanceBeyondM),
              },
            )}
            value={destination.isEnd}
            onChange={recording.setEndsAtDestination}
          />
        </ListSection>
      )}
      <Card style={styles.statistics}>
        <RecordedStatistics />
        <ProfileChart profile={profile} height={64} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ statistics: { gap: SPACING.md } });
