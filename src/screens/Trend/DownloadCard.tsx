import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { useFormatter } from '../../components/FormatterContext';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import type { DownloadProgress } from '../../services/module/trendLoader';

interface DownloadCardProps {
  title: string;
  progress: DownloadProgress;
  onCancel(): void;
}

export function DownloadCard({ title, progress, onCancel }: DownloadCardProps) {
  const { formatFileSize } = useFormatter();
  const { receivedBytes, sizeBytes } = progress;

  return (
    <Card>
      <Stack>
        <CardHeader
          title={title}
          detail={`${formatFileSize(receivedBytes)} of ${formatFileSize(sizeBytes)}`}
        />
        <ProgressBar label={title} fraction={receivedBytes / sizeBytes} />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </Stack>
    </Card>
  );
}
