import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { Text } from './Text';

function buildScreen(isSheetOpen: boolean): ReactElement {
  return (
    <SheetHost>
      <Text>Screen</Text>
      {isSheetOpen && (
        <Sheet title="Filters" onClose={jest.fn()}>
          <Text>Sheet</Text>
        </Sheet>
      )}
    </SheetHost>
  );
}

function listAccessibleTexts(): string[] {
  return screen.queryAllByText(/Screen|Sheet/).map((element) => element.props.children);
}

it('exposes only an open sheet to screen readers', () => {
  render(buildScreen(true));

  expect(listAccessibleTexts()).toEqual(['Sheet']);
});

it('exposes the screen again after the sheet closes', () => {
  render(buildScreen(true));

  screen.rerender(buildScreen(false));

  expect(listAccessibleTexts()).toEqual(['Screen']);
});
