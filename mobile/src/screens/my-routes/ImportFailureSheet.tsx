import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { FailedFile } from '../../stores/import/importStore';
import { SPACING } from '../../styles/theme';

interface ImportFailureSheetProps {
  failedFiles: readonly FailedFile[];
  onClose: () => void;
}

function getTitleKey(cause: FailedFile['cause']) {
  switch (cause) {
    case 'tooLarge':
    case 'tooManyPoints':
    case 'empty':
    case 'unreadable':
    case 'notSaved':
      return `routes.import.cause.${cause}` as const;
    default:
      return 'routes.import.invalid';
  }
}

export function ImportFailureSheet({ failedFiles, onClose }: ImportFailureSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('routes.import.failed')}
      onClose={onClose}
      footer={<Button label={t('common.ok')} onPress={onClose} />}
    >
      {failedFiles.map(({ fileName, cause, received }, index) => (
        <Card key={index} accessible role="alert" style={styles.card}>
          {fileName !== '' && (
            <AppText variant="label" color="textMuted">
              {fileName}
            </AppText>
          )}
          <Row>
            <Icon path={mdiAlertCircleOutline} color="danger" />
            <AppText variant="subheading" color="danger" style={styles.title}>
              {t(getTitleKey(cause))}
            </AppText>
          </Row>
          <AppText variant="detail">{t(`routes.import.remedy.${cause}`, { received })}</AppText>
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, title: { flex: 1 } });
