import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/api/catalog';
import { Card } from '@/components/Card';
import { Fab } from '@/components/Fab';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { StatusChip } from '@/components/StatusChip';

import { ItemPicture } from './Pictures';

interface CatalogEditorProps {
  /** Null edits the management company's paid services. */
  partnerId: string | null;
  /** Undefined while the partner loads. */
  sellerName: string | undefined;
  header?: ReactNode;
}

/** A seller's whole catalogue, hidden items included. */
export function CatalogEditor({ partnerId, sellerName, header }: CatalogEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormats();
  return (
    <>
      <RecordList
        hasFab
        list={useCatalog(partnerId, 'all')}
        header={header}
        renderItem={(item) => (
          <Card
            onPress={() => navigation.navigate('CatalogItemForm', { partnerId, sellerName, item })}
          >
            <ListRow
              leading={<ItemPicture item={item} size={56} />}
              title={item.title}
              subtitle={`${formatMoney(item.price)} · ${t(item.isService ? 'shop.service' : 'shop.goods')}`}
              trailing={
                !item.active && (
                  <StatusChip
                    tone="neutral"
                    icon="eye-off-outline"
                    label={t('shop.editor.hidden')}
                  />
                )
              }
            />
          </Card>
        )}
        empty={{
          icon: 'tag-outline',
          title: t('shop.catalog.empty'),
          message: t('shop.editor.emptyHint'),
        }}
      />
      <Fab
        label={t('shop.editor.createTitle')}
        onPress={() =>
          navigation.navigate('CatalogItemForm', { partnerId, sellerName, item: null })
        }
      />
    </>
  );
}
