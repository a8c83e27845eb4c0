import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommentOnRequest } from '@/api/requests';
import { useDialogs } from '@/components/Dialogs';
import { TextInput } from '@/components/form/TextInput';
import { useFormats } from '@/components/formats';
import { Icon } from '@/components/Icon';
import { ErrorNotice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAXIMUM_COMMENT_LENGTH, type RequestAction } from '@/domain/operations/requests';
import type { RequestEvent, RequestRegister } from '@/domain/request';
import { useDependencies } from '@/lib/dependencies';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, size, spacing } from '@/styles/tokens';

interface CommentBubbleProps {
  comment: RequestEvent;
  register: RequestRegister;
  isOwn: boolean;
}

export function CommentBubble({ comment, register, isOwn }: CommentBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormats().formatDateTime(comment.at);
  const sender = t(`requests.detail.parties.${comment.party === 'author' ? 'author' : register}`);
  return (
    <Column
      accessible
      gap={2}
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
    >
      <Text variant="caption" isSecondary>
        {isOwn ? time : `${sender} · ${time}`}
      </Text>
      <Text selectable>{comment.text}</Text>
    </Column>
  );
}

/** The composer does not scroll away, so its text grows less than the page's. */
const COMPOSER_FONT_SCALE = 1.5;

/** The text stays in the field until the server has accepted it. */
export function CommentComposer(action: RequestAction): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { playHaptic } = useDependencies();
  const { showToast } = useDialogs();
  const sendComment = useCommentOnRequest();
  const [text, setText] = useState('');
  const isDisabled = text.trim() === '' || sendComment.isPending;

  function clearSentText(): void {
    playHaptic('success');
    showToast(t('requests.detail.commentSent'));
    setText((currentText) =>
      currentText.startsWith(text) ? currentText.slice(text.length) : currentText,
    );
  }

  return (
    <>
      <ErrorNotice error={sendComment.error} />
      <Row style={styles.composer}>
        <Column isExpanded>
          <TextInput
            multiline
            label={t('requests.detail.comment')}
            placeholder={t('requests.detail.comment')}
            maxFontSizeMultiplier={COMPOSER_FONT_SCALE}
            maxLength={MAXIMUM_COMMENT_LENGTH}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </Column>
        <Touchable
          label={t('common.send')}
          disabled={isDisabled}
          onPress={() => sendComment.mutate({ ...action, text }, { onSuccess: clearSentText })}
          style={[
            styles.sendButton,
            { backgroundColor: isDisabled ? palette.container : palette.primary },
          ]}
        >
          <Icon name="send" color={isDisabled ? palette.primary : palette.onPrimary} />
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = createStyles((palette) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: spacing.page,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderTopRightRadius: spacing.tiny,
    backgroundColor: palette.container,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderTopLeftRadius: spacing.tiny,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  composer: { alignItems: 'flex-end' },
  input: { minHeight: size.control - 2, maxHeight: 120 },
  sendButton: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
