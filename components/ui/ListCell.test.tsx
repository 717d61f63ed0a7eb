import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { ListCell } from './ListCell';

function LetterList({ letters }: { letters: string[] }): ReactElement {
  return (
    <FlashList
      data={letters}
      keyExtractor={(letter) => letter}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

describe('ListCell', () => {
  it('accepts a layout event that was scheduled before the list shrank', () => {
    render(<LetterList letters={['a', 'b']} />);
    const lastCell = screen.UNSAFE_getAllByType(ListCell).at(-1);
    const onLayout = lastCell?.findByType(View).props.onLayout;

    screen.rerender(<LetterList letters={['b']} />);

    const layout = { x: 0, y: 0, width: 390, height: 100 };
    expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
  });
});
