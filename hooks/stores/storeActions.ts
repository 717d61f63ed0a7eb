import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@/domain/geo/coordinates';
import { formatPhone } from '@/domain/stores/phone';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/state/toast';

function openExternalApp(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() => showToast(failureMessage, 'error'));
}

/** Opens the dialer. A device that cannot make calls shows the number instead. */
export function callStore(phone: string): void {
  openExternalApp(`tel:${phone}`, i18n.t('stores.callFailed', { phone: formatPhone(phone) }));
}

/** Hands the position to the phone's maps app. */
export function openDirections({ lat, lng }: Coordinates): void {
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const url = Platform.OS === 'ios' ? `maps://?daddr=${position}` : `geo:${position}?q=${position}`;
  openExternalApp(url, i18n.t('stores.directionsFailed'));
}
