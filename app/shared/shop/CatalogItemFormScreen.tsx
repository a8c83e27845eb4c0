import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CatalogItemDraft, useSaveCatalogItem } from '@/api/catalog';
import type { RouteProps } from '@/app/navigation/types';
import { PhotoField } from '@/app/shared/PhotoField';
import { useDialogs } from '@/components/Dialogs';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { type Kopecks, parseMoney } from '@/domain/money';
import { catalogItemContentSchema, priceSchema } from '@/domain/operations/shop';
import { getItemImage } from '@/domain/partner';
import { createParsedSchema } from '@/domain/schemas';

type FormValues = Omit<CatalogItemDraft, 'price'> & { price: string };

function parsePrice(text: string): Kopecks | null {
  const price = parseMoney(text);
  return priceSchema.validate(price).error ? null : price;
}

const formSchema = catalogItemContentSchema.keys({
  price: createParsedSchema(parsePrice, 'priceInvalid'),
  photos: Joi.array(),
});

export function CatalogItemFormScreen({ route }: RouteProps<'CatalogItemForm'>): ReactElement {
  const { partnerId, sellerName, item } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormats();
  const { showToast } = useDialogs();
  const saveItem = useSaveCatalogItem(partnerId, item?.id ?? null);
  const image = item && getItemImage(item);
  const form = useSchemaForm<FormValues, CatalogItemDraft>(formSchema, {
    title: item?.title ?? '',
    description: item?.description ?? '',
    price: item ? formatMoney(item.price).replace('₽', '').trim() : '',
    isService: item?.isService ?? partnerId === null,
    active: item?.active ?? true,
    photos: image ? [image] : [],
  });
  const { control } = form;
  const submission = useSubmission(form, async (draft) => {
    await saveItem.mutateAsync(draft);
    showToast(t('common.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t(item ? 'shop.editor.editTitle' : 'shop.editor.createTitle')}
      subtitle={sellerName}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <TextField control={control} name="title" label={t('shop.editor.title')} />
      <TextField
        control={control}
        name="price"
        label={t('shop.editor.price')}
        inputMode="decimal"
      />
      <ChoiceField
        control={control}
        name="isService"
        label={t('shop.editor.kind')}
        choices={[
          { value: false, label: t('shop.goods'), icon: 'package-variant-closed' },
          { value: true, label: t('shop.service'), icon: 'toolbox-outline' },
        ]}
      />
      <TextField
        control={control}
        name="description"
        label={t('shop.editor.description')}
        multiline
      />
      <PhotoField control={control} name="photos" label={t('shop.editor.photo')} maximumCount={1} />
      <SwitchField
        control={control}
        name="active"
        label={t('shop.editor.active')}
        hint={t('shop.editor.activeHint')}
      />
    </FormScreen>
  );
}
