import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import {RefreshControl, TextInput, View} from 'react-native';

import type {DatePickerProps} from '../../src/shared/device/controls';
import {createSingleTab} from '../../src/shared/device/createSingleTab';
import type {Device} from '../../src/shared/device/device';
import type {DocumentSurfaceProps} from '../../src/shared/device/documents';
import {PhoneBottomPanel} from '../../src/shared/native/PhoneBottomPanel';
import {createStandInParts} from './createStandInParts';

/** A field labelled with the picker's title: change its text to a `YYYY-MM-DD` date to pick it. */
const DatePicker = ({isOpen, title, onPick}: DatePickerProps) =>
  isOpen && <TextInput testID="date-picker" aria-label={title} onChangeText={onPick} />;

const DocumentSurface = ({label, onStatus}: DocumentSurfaceProps) => {
  useEffect(() => onStatus('shown'), [onStatus]);
  return <View accessible role="document" aria-label={label} />;
};

/** A device held in memory. `device.controls` drives it and shows what the app asked of it. */
export const createStandInDevice = (overrides: Partial<Device> = {}) => {
  const {controls, parts} = createStandInParts();
  const device: Device = {
    serverUrl: 'http://localhost',
    languages: ['en'],
    tabs: createSingleTab(),
    Stack: createNativeStackNavigator(),
    BottomPanel: PhoneBottomPanel,
    DatePicker,
    RefreshControl,
    DropZone: View,
    DocumentSurface,
    PageSurface: () => null,
    ...parts,
    ...overrides,
  };
  return {...device, controls};
};
