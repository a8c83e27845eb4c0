import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRateRequest } from '@/api/requests';
import { RatingInput } from '@/app/shared/requests/RatingStars';
import { useDialogs } from '@/components/Dialogs';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

export function RatingPrompt({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const rateRequest = useRateRequest();
  const [shownRating, setShownRating] = useState(0);

  async function confirmRating(rating: number): Promise<void> {
    setShownRating(rating);
    const isConfirmed = await askConfirmation({
      title: t('requests.rating.confirmTitle', { rating }),
      message: t('requests.rating.confirmMessage'),
      confirmLabel: t('requests.rating.confirm'),
    });
    if (isConfirmed) {
      await rateRequest
        .mutateAsync({ requestId, rating })
        .then(() => showToast(t('requests.rating.thanks')), showError);
    }
    setShownRating(0);
  }

  return (
    <Row isSpread isWrapping gap={0}>
      <Text>{t('requests.rating.question')}</Text>
      <RatingInput rating={shownRating} onChange={confirmRating} />
    </Row>
  );
}
