import type {LucideIcon} from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bone from 'lucide-react-native/icons/bone';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Store from 'lucide-react-native/icons/store';

import type {CentreType} from '../../../contract/schemas/centres';

export const CENTRE_ICONS: Record<CentreType, LucideIcon> = {
  lab: FlaskConical,
  xray: Bone,
  sonography: AudioWaveform,
  ct: ScanLine,
  pharmacy: Store,
};
