import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { MAXIMUM_RATING } from '@/domain/request';
import { usePalette } from '@/styles/theme';

const RATINGS = Array.from({ length: MAXIMUM_RATING }, (_, index) => index + 1);

export function RatingStars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  const { star } = usePalette();
  return (
    <Row gap={2} accessible role="img" aria-label={t('requests.rating.value', { rating })}>
      {RATINGS.map((value) => (
        <Icon key={value} name={value <= rating ? 'star' : 'star-outline'} size={20} color={star} />
      ))}
    </Row>
  );
}

export function RatingInput({
  rating,
  onChange,
}: {
  rating: number;
  onChange(rating: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const { star } = usePalette();
  return (
    <Row gap={0}>
      {RATINGS.map((value) => (
        <IconButton
          key={value}
          icon={value <= rating ? 'star' : 'star-outline'}
          label={t('requests.rating.rate', { rating: value })}
          color={star}
          onPress={() => onChange(value)}
        />
      ))}
    </Row>
  );
}
