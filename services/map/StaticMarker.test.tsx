import { render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { StaticMarker } from './StaticMarker';

jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));

const MARKER = {
  key: 'a',
  label: 'Bakery',
  position: { lat: 0, lng: 0 },
  content: <View />,
  zIndex: 1,
};

it('turns tracksViewChanges off once the marker is drawn', async () => {
  render(<StaticMarker marker={MARKER} isScreenReaderEnabled={false} />);

  await waitFor(() => expect(screen.root).toHaveProp('tracksViewChanges', false));
});

it.each([
  { isScreenReaderEnabled: true, expectedTitle: 'Bakery' },
  { isScreenReaderEnabled: false, expectedTitle: undefined },
])(
  'sets title to $expectedTitle when isScreenReaderEnabled is $isScreenReaderEnabled',
  ({ isScreenReaderEnabled, expectedTitle }) => {
    render(<StaticMarker marker={MARKER} isScreenReaderEnabled={isScreenReaderEnabled} />);

    expect(screen.root.props.title).toBe(expectedTitle);
  },
);
