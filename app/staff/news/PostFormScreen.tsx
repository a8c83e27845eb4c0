import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type PostDraft, useDeletePost, useSavePost } from '@/api/news';
import type { RouteProps } from '@/app/navigation/types';
import { DateTimeField } from '@/app/shared/DateTimeField';
import { PhotoField } from '@/app/shared/PhotoField';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useRequiredConfirmation } from '@/components/form/useRequiredConfirmation';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { postContentSchema } from '@/domain/operations/news';
import { getPostImage, type Post } from '@/domain/post';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

const formSchema = postContentSchema.keys({ photos: Joi.array() });

function getDefaultValues(post: Post | null): PostDraft {
  if (!post) return { title: '', body: '', isAlert: false, alertEndsAt: null, photos: [] };
  const { title, body, isAlert, alertEndsAt } = post;
  const image = getPostImage(post);
  return { title, body, isAlert, alertEndsAt, photos: image ? [image] : [] };
}

export function PostFormScreen({ route }: RouteProps<'PostForm'>): ReactElement {
  const { post } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const { playHaptic } = useDependencies();
  const savePost = useSavePost(post?.id ?? null);
  const deletePost = useDeletePost();
  const requireConfirmation = useRequiredConfirmation();
  const form = useSchemaForm(formSchema, getDefaultValues(post));
  const isAlert = useWatch({ control: form.control, name: 'isAlert' });

  function closeForm(message: string): void {
    showToast(message);
    navigation.goBack();
  }

  const submission = useSubmission(
    form,
    async (draft) => {
      if (draft.isAlert && !post?.isAlert)
        await requireConfirmation({
          title: t('news.form.alertTitle'),
          message: t('news.form.alertMessage'),
          confirmLabel: t('news.form.alertConfirm'),
        });
      await savePost.mutateAsync(draft);
      playHaptic('success');
      closeForm(t(post ? 'common.saved' : 'news.form.published'));
    },
    { alertEndInPast: 'alertEndsAt' },
  );

  async function confirmDeletion({ id: postId, complexId }: Post): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('news.form.deleteTitle'),
      message: t('news.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset();
    deletePost.mutate(
      { complexId, postId },
      { onSuccess: () => closeForm(t('news.form.deleted')), onError: showError },
    );
  }

  return (
    <FormScreen
      title={t(post ? 'news.form.editTitle' : 'news.form.createTitle')}
      subtitle={useComplex().name}
      actions={
        post
          ? [
              {
                icon: 'trash-can-outline',
                label: t('common.delete'),
                onPress: () => confirmDeletion(post),
              },
            ]
          : []
      }
      submission={submission}
      submitLabel={t(post ? 'common.save' : 'news.form.publish')}
    >
      <TextField control={form.control} name="title" label={t('news.form.title')} />
      <TextField control={form.control} name="body" label={t('news.form.body')} multiline />
      <PhotoField
        control={form.control}
        name="photos"
        label={t('news.form.image')}
        maximumCount={1}
      />
      <SwitchField
        control={form.control}
        name="isAlert"
        label={t('news.form.isAlert')}
        hint={t('news.form.isAlertHint')}
      />
      {isAlert && (
        <DateTimeField
          control={form.control}
          name="alertEndsAt"
          label={t('news.form.alertEndsAt')}
          emptyText={t('common.notSet')}
        />
      )}
    </FormScreen>
  );
}
