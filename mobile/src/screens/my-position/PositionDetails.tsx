import { formatCoordinate, formatCoordinateAxes } from '@forcella/core/geometry/coordinateText';
import { mdiContentCopy, mdiShareVariant } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { StatisticGrid } from '../../components/StatisticGrid';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStoreState } from '../../hooks/useStoreState';
import { formatFixAge, formatPositionMessage, type PositionReport } from '../../i18n/positionText';
import { NearestLandmarkCard } from './NearestLandmarkCard';

export function PositionDetails({ report }: { report: PositionReport }) {
  const localization = useStoreState(useStores().localization);
  const { t, formatter } = localization;
  const { fix, isOld, altitudeM, nearest } = report;
  const age = formatFixAge(localization, report.ageMs);
  const [latitude, longitude] = formatCoordinateAxes(fix);
  return (
    <>
      {isOld && (
        <Notice
          tone="warning"
          message={t('position.oldFix', { time: formatter.formatTime(fix.timestampMs) })}
        />
      )}
      <Card>
        <Axis label={t('position.latitude')} value={latitude} isOld={isOld} />
        <Axis label={t('position.longitude')} value={longitude} isOld={isOld} />
      </Card>
      <StatisticGrid
        items={[
          {
            label: t('position.altitude'),
            value: altitudeM === null ? '–' : formatter.formatElevation(altitudeM),
          },
          { label: t('position.accuracy'), value: `±${formatter.formatDistance(fix.accuracyM)}` },
          { label: t('position.age'), value: age },
        ]}
      />
      {nearest && <NearestLandmarkCard nearest={nearest} />}
      <ShareButtons
        coordinateText={formatCoordinate(fix)}
        message={formatPositionMessage(localization, report)}
      />
    </>
  );
}

function Axis({ label, value, isOld }: { label: string; value: string; isOld: boolean }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText
        variant={isNarrow ? 'title' : 'display'}
        color={isOld ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={isNarrow ? 1.4 : 1.15}
      >
        {value}
      </AppText>
    </View>
  );
}

function ShareButtons({ coordinateText, message }: { coordinateText: string; message: string }) {
  const { device } = useServices();
  const { localization, prompts } = useStores();
  const { t } = useStoreState(localization);
  const share = useAsyncAction(() => device.shareText(message), t('position.shareFailed'));

  function copyCoordinates(): void {
    device.copyText(coordinateText);
    prompts.showSuccess(t('position.copied'));
  }

  return (
    <Row isWrapping>
      <Button
        variant="secondary"
        icon={mdiContentCopy}
        label={t('position.copy')}
        onPress={copyCoordinates}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={mdiShareVariant}
        label={t('position.share')}
        onPress={share.runAction}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
