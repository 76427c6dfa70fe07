import {screen, userEvent} from '@testing-library/react-native';

import {FileSourceSheet} from '../../src/widgets/reports/FileSourceSheet';
import {renderInKit} from '../support/renderInKit';

test('a denied camera offers the file picker', async () => {
  const onPick = jest.fn();
  const {device} = await renderInKit(<FileSourceSheet onPick={onPick} onClose={() => {}} />);
  const file = {name: 'scan.pdf'};
  device.controls.picks.push({status: 'denied'}, {status: 'picked', file});

  await userEvent.press(await screen.findByRole('button', {name: 'Take a photo'}));
  expect(await screen.findByText(/Choose a file instead/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', {name: 'Choose a file'}));
  expect(onPick).toHaveBeenCalledWith(file);
});
