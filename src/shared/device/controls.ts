import type {ParamListBase} from '@react-navigation/native';
import type {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {PickedFile} from './files';

/** A modal calendar. Every date is plain `YYYY-MM-DD`. */
export type DatePickerProps = {
  isOpen: boolean;
  value?: string;
  min?: string;
  max?: string;
  title: string;
  onPick: (date: string) => void;
  onCancel: () => void;
};

/** For a list's `refreshControl`. The list itself supplies `children` and `style`. */
export type RefreshControlProps = {
  refreshing: boolean;
  onRefresh: () => void;
  /** Turn it off while a row is dragged. */
  enabled?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Takes a file dropped on its children. On a phone it is a plain view. */
export type DropZoneProps = {
  onDrop: (file: PickedFile) => void;
  onHoverChange?: (isHovering: boolean) => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A sheet's panel at the bottom of a narrow window. Only its handle drags. */
export type BottomPanelProps = {
  /** Resolves to false if the sheet must stay open. */
  onSwipeDown: () => Promise<boolean>;
  children: ReactNode;
};

/** The navigator of the screens that open over the tabs. */
export type Stack = ReturnType<typeof createNativeStackNavigator<ParamListBase>>;
