import type { AppLifecycle } from './AppLifecycle';
import type { AppSwitcherProtection } from './AppSwitcherProtection';
import type { Biometrics } from './Biometrics';
import type { Camera } from './Camera';
import type { Connectivity } from './Connectivity';
import type { CrashReporter } from './CrashReporter';
import type { DatePicker } from './DatePicker';
import type { FilePicker } from './FilePicker';
import type { FileStorage } from './FileStorage';
import type { FileUploader } from './FileUploader';
import type { ImageCache } from './ImageCache';
import type { ImageEncoder } from './ImageEncoder';
import type { KeyValueStorage, SecureStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { LocationProvider } from './LocationProvider';
import type { PushGateway } from './PushGateway';
import type { ScreenBrightness } from './ScreenBrightness';

/** Everything the app needs from the device. An entry point builds it and passes it to `App`. */
export interface AppServices {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** The ISO 639 code of the device's first language, such as `ms`. */
  deviceLanguageCode: string | null;
  createUuid: () => string;
  appLifecycle: AppLifecycle;
  appSwitcherProtection: AppSwitcherProtection;
  biometrics: Biometrics;
  camera: Camera;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  fileUploader: FileUploader;
  imageCache: ImageCache;
  imageEncoder: ImageEncoder;
  keyValueStorage: KeyValueStorage;
  linkOpener: LinkOpener;
  locationProvider: LocationProvider;
  pushGateway: PushGateway;
  screenBrightness: ScreenBrightness;
  secureStorage: SecureStorage;
}
