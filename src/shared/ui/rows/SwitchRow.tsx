import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';

import {radii} from '../../theme/metrics';
import {DIMMED_OPACITY} from '../../theme/motion';
import {SwitchIndicator} from '../SwitchIndicator';
import {Tappable} from '../Tappable';
import {SettingsRow} from './SettingsRow';

type SwitchRowProps = {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

export const SwitchRow = ({isOn, onChange, isDisabled = false, ...row}: SwitchRowProps) => (
  <Tappable
    role="switch"
    aria-label={row.label}
    accessibilityHint={row.detail}
    aria-checked={isOn}
    disabled={isDisabled}
    onPress={() => onChange(!isOn)}
    style={[styles.target, isDisabled && styles.disabled]}>
    <SettingsRow {...row} trailing={<SwitchIndicator isOn={isOn} />} />
  </Tappable>
);

const styles = StyleSheet.create({
  target: {borderRadius: radii.card},
  disabled: {opacity: DIMMED_OPACITY},
});
