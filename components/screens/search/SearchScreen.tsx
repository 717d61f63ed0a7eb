import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchField } from '@/components/ui/SearchField';
import { SEARCH_TEXT_MAX_LENGTH } from '@/domain/search/searchQuery';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';

import { SearchSession } from './SearchSession';
import { SearchStart } from './SearchStart';

interface Submission {
  text: string;
  /** Makes submitting the same text again a new search. */
  submittedAt: number;
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { addSearch } = useRecentSearches();
  const [draftText, setDraftText] = useState('');
  const [submission, setSubmission] = useState<Submission | null>(null);

  function changeText(text: string): void {
    setDraftText(text);
    if (text === '') setSubmission(null);
  }

  function submitText(rawText: string): void {
    const text = rawText.trim();
    if (text === '') return;
    Keyboard.dismiss();
    setDraftText(text);
    setSubmission({ text, submittedAt: Date.now() });
    addSearch(text);
  }

  return (
    <Screen>
      <SearchField
        label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        value={draftText}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(draftText)}
        maxLength={SEARCH_TEXT_MAX_LENGTH}
        editable={isOnline}
        className={isOnline ? 'mx-4 mb-1 mt-2' : 'mx-4 mb-1 mt-2 bg-subtle'}
      />
      {!isOnline && (
        <ScrollBody>
          <EmptyState
            icon={WifiOff}
            title={t('search.offlineTitle')}
            message={t('search.offlineMessage')}
          />
        </ScrollBody>
      )}
      {isOnline && !submission && <SearchStart onSearch={submitText} />}
      {submission && (
        <SearchSession
          key={submission.submittedAt}
          text={submission.text}
          isHidden={!isOnline}
          onClear={() => changeText('')}
        />
      )}
    </Screen>
  );
}
