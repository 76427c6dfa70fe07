import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {createContext, useContext, useState, useSyncExternalStore} from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
  ScrollView,
  Text,
  TextInput,
  View,
} from 'react-native';

import {ScreenBoundary} from '../../../src/app/ScreenBoundary';
import {createSignal} from '../../../src/shared/device/subscriptions';
import {Button} from '../../../src/shared/ui/Button';
import {PillInput} from '../../../src/shared/ui/fields/PillInput';
import {CarriedContext} from '../../../src/shared/ui/modals/CarriedContext';
import {OptionSheet} from '../../../src/shared/ui/modals/OptionSheet';
import {Sheet} from '../../../src/shared/ui/modals/Sheet';
import {AboveKeyboard} from '../../../src/shared/ui/screen/AboveKeyboard';
import {KeyboardScrollView} from '../../../src/shared/ui/screen/KeyboardScrollView';
import {renderInKit} from '../../support/renderInKit';

const press = name => userEvent.press(screen.getByRole('button', {name}));
const titles = () => screen.queryAllByRole('heading').map(({props}) => props.children);
const nativeModals = () => screen.UNSAFE_queryAllByType(Modal).map(({instance}) => instance);
const moveKeyboard = (event, screenY) =>
  act(async () => DeviceEventEmitter.emit(event, {endCoordinates: {screenY}}));

const MenuThenForm = () => {
  const [open, setOpen] = useState('menu');
  const close = () => setOpen('');
  return (
    <>
      <Button label="Underneath" onPress={close} />
      <OptionSheet
        isOpen={open === 'menu'}
        title="Menu"
        options={[{value: 'form', label: 'Edit'}]}
        onSelect={setOpen}
        onClose={close}
      />
      <Sheet isDirty isOpen={open === 'form'} title="Form" onClose={close} />
    </>
  );
};

const spies = [];
const spyOn = (object, name) => spies[spies.push(jest.spyOn(object, name)) - 1];

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await moveKeyboard('keyboardDidHide');
  spies.splice(0).forEach(spy => spy.mockRestore());
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.useRealTimers();
});

test.each([
  ['ios', 0],
  ['android', 1],
])('%s presents %i native modals for a menu, its form and a question', async (platform, count) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await renderInKit(<MenuThenForm />);
  const presented = new Set(nativeModals());

  for (const [button, title] of [
    ['Edit', 'Form'],
    ['Close', 'Discard what you entered?'],
  ]) {
    await press(button);
    expect(titles()).toEqual([title]);
    nativeModals().forEach(modal => presented.add(modal));
  }
  expect(presented.size).toBe(count);

  await press('Discard');
  expect([...titles(), ...nativeModals()]).toEqual([]);
  expect(screen.getByRole('button', {name: 'Underneath'})).toBeOnTheScreen();
});

test("Android's back closes the keyboard, then only the top layer, and drops no typed work", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dismiss = spyOn(Keyboard, 'dismiss');
  const goBack = () =>
    act(async () => {
      nativeModals()[0].props.onRequestClose();
    });
  await renderInKit(<MenuThenForm />);
  await press('Edit');

  await moveKeyboard('keyboardDidShow', 500);
  await goBack();
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(titles()).toEqual(['Form']);

  await moveKeyboard('keyboardDidHide');
  await goBack();
  expect(titles()).toEqual(['Discard what you entered?']);
  await goBack();
  expect(titles()).toEqual(['Form']);
});

test('a field in a sheet is never given its old text back while it is typed in', async () => {
  const Search = () => {
    const [text, setText] = useState('क');
    return (
      <Sheet title="Search">
        <PillInput label="Name" value={text} onChangeText={typed => setText(typed.trim())} />
      </Sheet>
    );
  };
  await renderInKit(<Search />);
  const {render} = TextInput.prototype;
  const given = [];
  spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    given.push(this.props.value);
    return render.call(this);
  });

  fireEvent.changeText(screen.getByLabelText('Name'), 'कि ');
  expect([...new Set(given)]).toEqual(['कि ', 'कि']);
});

test("a sheet, and one opened from it, get their screen's context", async () => {
  const Name = createContext('nobody');
  const Named = () => <Text>{useContext(Name)}</Text>;
  await renderInKit(
    <CarriedContext context={Name} value="Asha">
      <Sheet title="Outer">
        <Sheet title="Inner">
          <Named />
        </Sheet>
      </Sheet>
    </CarriedContext>,
  );
  expect(titles()).toEqual(['Inner']);
  expect(screen.getByText('Asha')).toBeOnTheScreen();
});

test('a sheet survives props that are one render old, and a real fault stays within its screen', async () => {
  spyOn(console, 'error').mockImplementation(() => {});
  const names = createSignal(['Asha', 'Bina']);
  const useNames = () => useSyncExternalStore(names.subscribe, names.get);
  const Name = ({index}) => <Text>{useNames()[index].trim()}</Text>;
  const LastName = () => (
    <Sheet title="Last">
      <Name index={useNames().length - 1} />
    </Sheet>
  );
  await renderInKit(
    <ScreenBoundary>
      <LastName />
    </ScreenBoundary>,
  );

  await act(async () => names.set(['Asha']));
  expect(screen.getByText('Asha')).toBeOnTheScreen();
  await act(async () => names.set([]));
  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test.each([
  ['opens later', false],
  ['is already open', true],
])('a view under a status strip clears a keyboard that %s', async (_when, isOpen) => {
  // 700 high, at the top of a parent that starts 100 down the window.
  spyOn(View.prototype, 'measure').mockImplementation(report => report(0, 0, 390, 700, 0, 100));
  const padded = () => screen.UNSAFE_getAllByType(AboveKeyboard)[0].findByType('View');
  if (isOpen) {
    await moveKeyboard('keyboardDidShow', 500);
  }
  await renderInKit(<AboveKeyboard />);
  fireEvent(padded(), 'layout');
  if (!isOpen) {
    await moveKeyboard('keyboardWillShow', 500);
  }
  expect(padded()).toHaveStyle({paddingBottom: 300});

  await moveKeyboard('keyboardWillHide', 800);
  expect(padded()).toHaveStyle({paddingBottom: 0});
});

test.each([
  ['screen', KeyboardScrollView],
  ['sheet', Sheet],
])('a %s that the keyboard shrinks scrolls only if its field is cut off', async (_kind, Frame) => {
  spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, report) => report(0, 400, 300, 48),
  });
  await renderInKit(<Frame title="Form" />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const {scrollTo} = scroller.instance;
  scroller.instance.getScrollResponder = () => ({scrollTo});
  const resize = height => fireEvent(scroller, 'layout', {nativeEvent: {layout: {height}}});
  scrollTo.mockClear();

  resize(600);
  resize(500);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(250);
  expect(scrollTo.mock.lastCall[0].y).toBe(222);
});
