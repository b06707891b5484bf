import type { ComponentType } from 'react';
import type { DatePickerProps } from '../components/find/datePickerProps';
import type { MapViewProps } from '../components/map/scene';
import type { StorePort } from './billing/types';
import type { Vault } from './install';
import type { PushService } from './push/types';

/** Everything that differs between a phone and a browser, or between release and development. An entry point hands it to `<App>`. */
export interface DeviceServices {
  apiUrl: string;
  nowS: () => number;
  vault: Vault;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  share: (text: string) => Promise<void>;
  push: PushService;
  storePort: StorePort;
  reportError: (error: unknown) => void;
}
