import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** Each resolves once the print dialog is open and no longer needs the file. */
export interface Spec extends TurboModule {
  printPdf(path: string, name: string): Promise<void>;
  printPicture(path: string, name: string): Promise<void>;
}

/** Android's print dialog, which its share sheet may not offer. Null on iOS. */
export default TurboModuleRegistry.get<Spec>('Printer');
