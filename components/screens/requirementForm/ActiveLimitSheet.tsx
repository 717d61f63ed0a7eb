import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequirementSkeleton } from '@/components/requirements/RequirementSkeleton';
import { RequirementStatusLine } from '@/components/requirements/RequirementStatusLine';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_ACTIVE_REQUIREMENT_COUNT } from '@/domain/requirements/requirement';
import { useNow } from '@/hooks/core/useNow';
import { useCloseRequirement } from '@/hooks/requirements/useRequirementMutations';
import { useActiveRequirements } from '@/hooks/requirements/useRequirements';

interface ActiveLimitSheetProps {
  onRequirementClosed: () => void;
  onClose: () => void;
}

/** Lets a user at the limit close one requirement without leaving the form. */
export function ActiveLimitSheet({
  onRequirementClosed,
  onClose,
}: ActiveLimitSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useActiveRequirements();
  const { mutate, isPending, variables: closingId } = useCloseRequirement();

  return (
    <Sheet
      title={t('requirements.form.limitTitle', { count: MAX_ACTIVE_REQUIREMENT_COUNT })}
      onClose={onClose}
    >
      <Text tone="muted">{t('requirements.form.limitMessage')}</Text>
      <QueryState query={query} skeleton={<RequirementSkeleton />}>
        {(requirements) => (
          <ListGroup>
            {requirements.map((requirement) => (
              <View key={requirement.id} className="flex-row items-center gap-3 py-3">
                <View className="flex-1 gap-1.5">
                  <Text variant="quote" numberOfLines={2}>
                    {requirement.text}
                  </Text>
                  <RequirementStatusLine requirement={requirement} now={now} />
                </View>
                {isPending && closingId === requirement.id ? (
                  <Spinner />
                ) : (
                  <TextButton
                    label={t('common.close')}
                    accessibilityHint={requirement.text}
                    tone="danger"
                    disabled={isPending}
                    onPress={() => mutate(requirement.id, { onSuccess: onRequirementClosed })}
                  />
                )}
              </View>
            ))}
          </ListGroup>
        )}
      </QueryState>
      <Button label={t('common.keepEditing')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
