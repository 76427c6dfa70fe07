import type {LucideIcon} from 'lucide-react-native';

export type Option<Value> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isDanger?: boolean;
};
