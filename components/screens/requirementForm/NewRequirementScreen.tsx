import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequirementSkeleton } from '@/components/requirements/RequirementSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { requirementFormSchema } from '@/domain/requirements/requirement';
import { useRequirement } from '@/hooks/requirements/useRequirements';

import { RequirementForm } from './RequirementForm';

type RouteParameters = Partial<Record<'text' | 'category' | 'storeId' | 'repostId', string>>;

function RepostForm({ requirementId }: { requirementId: string }): ReactElement {
  const query = useRequirement(requirementId);
  return (
    <QueryState query={query} skeleton={<RequirementSkeleton className="px-4 pt-1" />}>
      {(requirement) => <RequirementForm initialValues={requirement ?? {}} />}
    </QueryState>
  );
}

/** The route's parameters pre-fill the form; a malformed one is ignored. */
export function NewRequirementScreen(): ReactElement {
  const { t } = useTranslation();
  const { text, category, storeId, repostId } = useLocalSearchParams<RouteParameters>();
  const { shape } = requirementFormSchema;

  return (
    <Screen>
      <ScreenHeader title={t('requirements.form.title')} />
      {repostId ? (
        <RepostForm requirementId={repostId} />
      ) : (
        <RequirementForm
          initialValues={{
            text: String(text ?? ''),
            category: shape.category.safeParse(category).data,
            storeId: shape.storeId.safeParse(storeId).data,
          }}
        />
      )}
    </Screen>
  );
}
