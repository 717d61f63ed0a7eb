import { render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { StaticMarker } from './StaticMarker';

jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));

it('turns tracksViewChanges off once the marker is drawn', async () => {
  const marker = {
    key: 'a',
    label: 'Bakery',
    position: { lat: 0, lng: 0 },
    content: <View />,
    zIndex: 1,
  };

  render(<StaticMarker marker={marker} />);

  await waitFor(() =>
    expect(screen.getByLabelText('Bakery')).toHaveProp('tracksViewChanges', false),
  );
});
