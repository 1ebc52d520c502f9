import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import type { RecordCounts } from '../../../services/backup/importPreview';
import { Metrics } from '../../../shared/components/Metrics';

export function RecordMetrics({ counts }: { counts: RecordCounts }): ReactElement {
  const { t, formatNumber } = useLocalization();
  const items = [
    ['backup.counts.habitsLabel', counts.habitCount],
    ['backup.counts.entriesLabel', counts.entryCount],
    ['backup.counts.notesLabel', counts.noteCount],
  ] as const;
  return (
    <Metrics
      items={items.map(([key, count]) => ({
        value: formatNumber(count),
        label: t(key, { count }),
      }))}
    />
  );
}
