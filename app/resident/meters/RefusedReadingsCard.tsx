import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftActions } from '@/app/resident/drafts/DraftActions';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import type { DraftOfKind } from '@/domain/draft';
import type { Meter } from '@/domain/meter';
import { formatReading } from '@/domain/reading';

interface RefusedReadingsCardProps {
  draft: DraftOfKind<'readings'>;
  meters: Meter[];
  onEdit?(): void;
}

export function RefusedReadingsCard({
  draft,
  meters,
  onEdit,
}: RefusedReadingsCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormats();
  return (
    <Card>
      <ListRow
        icon="cloud-alert-outline"
        tone="error"
        title={t('meters.form.draftTitle', { period: draft.period })}
        subtitle={t('drafts.refused')}
      />
      {draft.readings.map(({ meterId, valueThousandths }) => {
        const kind = meters.find(({ id }) => id === meterId)?.kind;
        return (
          <DetailRow
            key={meterId}
            label={t(kind ? `meters.kinds.${kind}` : 'meters.staff.replaced')}
            value={formatReading(valueThousandths, language)}
          />
        );
      })}
      <DraftActions draft={draft} onEdit={onEdit} />
    </Card>
  );
}
