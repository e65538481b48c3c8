import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';

export function SizeLabel({ sizeBytes }: { sizeBytes: number }) {
  return (
    <AppText variant="label" color="textMuted">
      {useFormatter().formatBytes(sizeBytes)}
    </AppText>
  );
}
