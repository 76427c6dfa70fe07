import {act, fireEvent, renderHook, screen, userEvent} from '@testing-library/react-native';
import Inbox from 'lucide-react-native/icons/inbox';

import {requiredTextInput} from '../../contract/schemas/common';
import {useToaster} from '../../src/features/toasts/useToaster';
import {Button} from '../../src/shared/ui/Button';
import {DataList} from '../../src/shared/ui/lists/DataList';
import {EditSheet} from '../../src/widgets/forms/EditSheet';
import {ListRow} from '../../src/shared/ui/rows/ListRow';
import {useDoubleTapGuard} from '../../src/shared/ui/useDoubleTapGuard';
import {LanguageRow} from '../../src/widgets/language/LanguageRow';
import {PositionCard} from '../../src/widgets/waitingRoom/PositionCard';
import {renderInKit} from '../support/renderInKit';

const button = name => screen.getByRole('button', {name});
const pass = ms => act(async () => jest.advanceTimersByTime(ms));

const list = source => (
  <DataList
    source={{isLoading: false, isOffline: false, ...source}}
    keyOf={String}
    renderRow={name => <ListRow title={name} />}
    empty={{icon: Inbox, text: 'Nobody yet'}}
  />
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['00:30', /Likely turn: 12:50\sam – 2:10\sam/],
  ['01:05', /Likely turn: Now – 2:10\sam/],
  ['01:15', /Likely turn: Running late/],
])('a window across a change of the clocks reads right at %s UTC', async (time, name) => {
  const at = clock => `2027-03-28T${clock}:00.000Z`;
  const room = {
    avgConsultMin: 10,
    utcOffsetMin: 0,
    clockChange: {at: at('01:00'), utcOffsetMin: 60},
  };
  const entry = {doctor: {}, peopleAhead: 3, expectedFrom: at('00:50'), expectedTo: at('01:10')};
  await renderInKit(<PositionCard room={room} entry={entry} now={new Date(at(time))} />);

  expect(screen.getByLabelText(name)).toBeOnTheScreen();
});

test('a press is dropped when its row turns to another record under the finger', async () => {
  const pick = jest.fn();
  const row = name => <ListRow title={name} recordId={name} onPress={() => pick(name)} />;
  await renderInKit(row('Asha'));

  fireEvent(button('Asha'), 'pressIn');
  screen.rerender(row('Bina'));
  fireEvent.press(button('Bina'));
  expect(pick).not.toHaveBeenCalled();

  await userEvent.press(button('Bina'));
  screen.rerender(row('Chitra'));
  fireEvent.press(button('Chitra'));
  expect(pick.mock.calls).toEqual([['Bina'], ['Chitra']]);
});

test('a button locks at once and shows its spinner after a second', async () => {
  const save = jest.fn(() => new Promise(resolve => setTimeout(resolve, 2000)));
  await renderInKit(<Button label="Save" onPress={save} />);

  fireEvent.press(button('Save'));
  fireEvent.press(button('Save'));
  await pass(999);
  expect(save).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  await pass(1);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await pass(1000);
  expect(button('Save')).toBeEnabled();
});

test('a list looks empty only when it is known to be empty', async () => {
  const refresh = jest.fn();
  await renderInKit(list({problem: {code: 'server_fault'}, refresh}));
  expect(screen.queryByText('Nobody yet')).toBeNull();
  await userEvent.press(button('Try again'));
  expect(refresh).toHaveBeenCalledTimes(1);

  screen.rerender(list({isOffline: true}));
  expect(screen.getByText(/not saved on this device/)).toBeOnTheScreen();

  screen.rerender(list({isOffline: true, items: ['Asha']}));
  expect(screen.getByText('Offline, showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Asha')).toBeOnTheScreen();

  screen.rerender(list({items: []}));
  expect(screen.getByText('Nobody yet')).toBeOnTheScreen();
});

test('an edit sheet explains what is wrong and never drops the text unasked', async () => {
  const onClose = jest.fn();
  const onSave = jest.fn().mockRejectedValueOnce({status: 403, code: 'access_denied'});
  await renderInKit(
    <EditSheet
      keep={false}
      title="Rename"
      label="Name"
      schema={requiredTextInput(5)}
      onSave={onSave}
      onClose={onClose}
    />,
  );

  fireEvent.changeText(screen.getByLabelText('Name'), 'Gulmohar');
  await userEvent.press(button('Save'));
  expect(screen.getByText('Use at most 5 characters.')).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText('Name'), ' Neem ');
  await userEvent.press(button('Save'));
  expect(screen.getByText('Access denied.')).toBeOnTheScreen();

  await userEvent.press(button('Close'));
  await userEvent.press(button('Keep editing'));
  expect(onClose).not.toHaveBeenCalled();

  await userEvent.press(button('Save'));
  expect(onSave).toHaveBeenLastCalledWith('Neem');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a toast shows once, leaves by itself and does not redraw its caller', async () => {
  const Caller = jest.fn(function AddButton() {
    const toaster = useToaster();
    return <Button label="Add" onPress={() => toaster.warning('Already added')} />;
  });
  await renderInKit(<Caller />);
  Caller.mockClear();

  await userEvent.press(button('Add'));
  await userEvent.press(button('Add'));
  expect(screen.getAllByText('Already added')).toHaveLength(1);
  await pass(3000);
  expect(screen.queryByText('Already added')).toBeNull();
  expect(Caller).not.toHaveBeenCalled();
});

test('a phone shows one toast at a time, and a problem waits under the newer ones', async () => {
  const Caller = () => {
    const toaster = useToaster();
    const raise = () => {
      toaster.error('Not saved');
      toaster.success('Removed one');
      toaster.success('Removed two');
    };
    return <Button label="Remove" onPress={raise} />;
  };
  await renderInKit(<Caller />);

  await userEvent.press(button('Remove'));
  expect(screen.getByRole('alert')).toHaveTextContent('Removed two');
  await pass(3000);
  expect(screen.getByRole('alert')).toHaveTextContent('Not saved');
  await pass(3000);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a chosen language applies at once and is saved on the device', async () => {
  const {device} = await renderInKit(<LanguageRow />);

  await userEvent.press(button(/Language/));
  await userEvent.press(button('हिन्दी'));

  expect(await screen.findByText('भाषा')).toBeOnTheScreen();
  expect(await device.storage.getMany(['language'])).toEqual(['hi']);
});

test('a guarded button waits out a double tap when it appears, and when its meaning changes', async () => {
  const {result, rerender} = renderHook(useDoubleTapGuard, {initialProps: 300});
  for (const due of [300, 200]) {
    rerender(due);
    await pass(250);
    expect(result.current).toBe(true);
    await pass(250);
    expect(result.current).toBe(false);
  }
});
