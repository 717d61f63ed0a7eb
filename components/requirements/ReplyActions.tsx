import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AVAILABILITY_TONES } from '@/components/ui/AvailabilityBadge';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { ProductListing } from '@/domain/listings/listing';
import type { InboxEntry } from '@/domain/requirements/inboxEntry';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useSendReply } from '@/hooks/requirements/useInboxMutations';
import { useSuggestedProduct } from '@/hooks/requirements/useSuggestedProduct';
import { formatMoney } from '@/locales/format';

import { OfflineHint } from './OfflineHint';

function SuggestedProduct({ product }: { product: ProductListing }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-control bg-subtle p-2 pr-3">
      <Photo url={product.imageUrl} category={product.category} className="h-14 w-14" />
      <View className="flex-1">
        <Text variant="label" tone="muted">
          {t('requirements.inbox.suggestion')}
        </Text>
        <Text variant="captionStrong" numberOfLines={2}>
          {product.title}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {product.price !== null && (
            <Text variant="captionStrong" isNumeric>
              {formatMoney(product.price, product.currency)}
            </Text>
          )}
          <Text variant="caption" tone={AVAILABILITY_TONES[product.availability]}>
            {t(`availability.${product.availability}`)}
          </Text>
        </View>
      </View>
    </View>
  );
}

interface ReplyActionsProps {
  entry: InboxEntry;
  onWrite: () => void;
}

/** The ways to answer an entry: in one tap with a matching product, or in writing. */
export function ReplyActions({ entry, onWrite }: ReplyActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sendReply = useSendReply();
  const product = useSuggestedProduct(entry);

  function replyWithProduct({ title, price, availability }: ProductListing): void {
    const message = t('requirements.inbox.productMessage', { title });
    sendReply.mutate({ entry, details: { message, price, availability }, isEdit: false });
  }

  return (
    <>
      {product && <SuggestedProduct product={product} />}
      <View className="flex-row flex-wrap gap-2">
        {product && (
          <Button
            label={t('requirements.inbox.replyWithProduct')}
            isCompact
            isLoading={sendReply.isPending}
            isDisabled={!isOnline}
            onPress={() => replyWithProduct(product)}
            className="grow px-2"
          />
        )}
        <Button
          label={t('requirements.reply.write')}
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          onPress={onWrite}
          className="grow px-2"
        />
      </View>
      {!isOnline && <OfflineHint />}
    </>
  );
}
