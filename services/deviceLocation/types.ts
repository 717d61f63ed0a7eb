import type { Coordinates } from '@/domain/geo/coordinates';

export interface DeviceLocation {
  /** Shows the system's prompt, unless the user has permanently granted or denied the permission. */
  requestPermission(): Promise<void>;
  /**
   * Never prompts. Rejects with a `RefusalError` whose reason is `location_denied`,
   * `location_disabled` or `location_unavailable`.
   */
  getPosition(): Promise<Coordinates>;
}
