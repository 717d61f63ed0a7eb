import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import '@/locales/i18n';

import { Field } from './Field';

function buildField(error?: string): ReactElement {
  return (
    <Field label="Price" error={error}>
      <View />
    </Field>
  );
}

it('announces an error once, however often the field renders', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = render(buildField());

  rerender(buildField('Enter a number'));
  rerender(buildField('Enter a number'));

  expect(announce.mock.calls).toEqual([[expect.stringContaining('Enter a number')]]);
});
