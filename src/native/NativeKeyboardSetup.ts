import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen resolves no imports, so these repeat the types of services.ts.
type NativeLayoutId = 'phonetic' | 'simple' | 'old';

type NativeLayoutStatus = {
  layout: NativeLayoutId;
  enabled: boolean;
  isDefault: boolean;
};

type NativeActiveKeyboard = {
  layout: NativeLayoutId;
  mode: 'as' | 'en';
};

export interface Spec extends TurboModule {
  getStatus(): Promise<NativeLayoutStatus[]>;
  openKeyboardSettings(): Promise<void>;
  showInputPicker(): Promise<void>;
  getAppVersion(): string;
  /** Reads a file of assets/generated/ from the APK. */
  readAssetText(fileName: string): Promise<string>;
  /** Takes the lock that the keyboard's writes take. Throws when the write fails. */
  compareAndSet(
    key: string,
    expectedValue: string | null,
    newValue: string,
  ): boolean;
  /** Tells a running keyboard that JavaScript wrote `key` directly to MMKV. */
  reportStoreChange(key: string): void;
  readonly onActiveKeyboardChange: CodegenTypes.EventEmitter<NativeActiveKeyboard>;
  /** Carries the key of each write, JavaScript's included. */
  readonly onStoreChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyboardSetup');
