import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { Icon } from '@/components/Icon';
import { useMotion } from '@/components/motion';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import {
  isOpenRequest,
  OPEN_REQUEST_STATUSES,
  type Request,
  type RequestStatus,
  STATUS_TIME_FIELDS,
} from '@/domain/request';
import { createStyles, usePalette } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { getStatusKey } from './appearance';

/** An open request also shows the statuses ahead of it; a closed one only those that it had. */
function listSteps(request: Request): RequestStatus[] {
  if (isOpenRequest(request)) return [...OPEN_REQUEST_STATUSES, 'done'];
  return [
    ...OPEN_REQUEST_STATUSES.filter((status) => request[STATUS_TIME_FIELDS[status]] !== null),
    request.status,
  ];
}

export function StatusTimeline({ request }: { request: Request }): ReactElement {
  const steps = listSteps(request);
  return (
    <Card>
      <View testID="status-timeline">
        {steps.map((status, index) => (
          <TimelineStep
            key={status}
            request={request}
            status={status}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

/** A step that is reached while it is shown fades in. */
function TimelineStep({
  request,
  status,
  isLast,
}: {
  request: Request;
  status: RequestStatus;
  isLast: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { formatDateTime } = useFormats();
  const { fadeIn } = useMotion();
  const reachedAt = request[STATUS_TIME_FIELDS[status]];
  const [initialReachedAt] = useState(reachedAt);
  const isAborted = status === 'cancelled' || status === 'rejected';
  const title = t(getStatusKey(request, status));
  const time = reachedAt === null ? null : formatDateTime(reachedAt);
  const reason = isLast ? request.closingReason : null;
  return (
    <Row
      accessible
      aria-label={[title, time ?? t('requests.detail.notReached'), reason]
        .filter(Boolean)
        .join(', ')}
      style={styles.step}
    >
      <Column gap={2} style={styles.marker}>
        {reachedAt === null ? (
          <Icon name="circle-outline" color={palette.inputBorder} />
        ) : (
          <Animated.View entering={initialReachedAt === null ? fadeIn : undefined}>
            <Icon
              name={isAborted ? 'close-circle' : 'check-circle'}
              color={isAborted ? palette.secondaryText : palette.primary}
            />
          </Animated.View>
        )}
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column isExpanded gap={2} style={!isLast && styles.texts}>
        <Text variant={reachedAt === null ? 'body' : 'bodyStrong'} isSecondary={reachedAt === null}>
          {title}
        </Text>
        {time !== null && (
          <Text variant="caption" isSecondary>
            {time}
          </Text>
        )}
        {reason !== null && <Text>{reason}</Text>}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  step: { alignItems: 'stretch' },
  marker: { alignItems: 'center', paddingBottom: 2 },
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: palette.border },
  texts: { paddingBottom: spacing.gap },
}));
