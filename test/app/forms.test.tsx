import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import * as z from 'zod';

import {problem} from '../../contract/problems/problems';
import {requiredTextInput} from '../../contract/schemas/common';
import {FormCheckbox} from '../../src/widgets/forms/FormCheckbox';
import {FormSheet} from '../../src/widgets/forms/FormSheet';
import {FormTextField} from '../../src/widgets/forms/FormTextField';
import {useAppForm} from '../../src/widgets/forms/useAppForm';
import {renderInKit} from '../support/renderInKit';

const schema = z.object({
  phone: requiredTextInput(20),
  patientId: z.string(),
  isConfirmed: z.boolean().refine(Boolean, problem('patient_unconfirmed')),
});

const PhoneSheet = ({onSubmit, onClose}) => {
  const form = useAppForm({
    schema,
    defaultValues: {phone: '98450', patientId: 'hidden', isConfirmed: true},
    keep: false,
    onSubmit,
    onSuccess: onClose,
  });
  return (
    <FormSheet title="Contact" form={form} onClose={onClose}>
      <FormTextField form={form} name="phone" label="Phone" />
      <FormCheckbox form={form} name="isConfirmed" label="Confirmed" />
    </FormSheet>
  );
};

const openSheet = async onSubmit => {
  const onClose = jest.fn();
  await renderInKit(<PhoneSheet onSubmit={onSubmit} onClose={onClose} />);
  return onClose;
};

const phone = () => screen.getByLabelText('Phone');
const pressEnter = () => act(async () => fireEvent(phone(), 'submitEditing'));

test('Enter submits once, however often it is pressed while saving', async () => {
  let finish = () => {};
  const onSubmit = jest.fn(() => new Promise<void>(resolve => (finish = resolve)));
  const onClose = await openSheet(onSubmit);

  await pressEnter();
  await pressEnter();
  expect(screen.getByRole('button', {name: 'Save'})).toBeBusy();
  expect(onClose).not.toHaveBeenCalled();

  await act(async () => finish());
  expect(onSubmit).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['beside a field that is on screen', 'phone', true],
  ['above the buttons for a field that is not', 'patientId', false],
])("a server's error shows %s", async (_where, field, isInvalid) => {
  const onClose = await openSheet(() =>
    Promise.reject({status: 403, code: 'access_denied', field}),
  );

  await pressEnter();
  expect(screen.getByText('Access denied.')).toBeOnTheScreen();
  expect(phone()).toHaveProp('aria-invalid', isInvalid);
  expect(phone()).toHaveDisplayValue('98450');
  expect(onClose).not.toHaveBeenCalled();
});

test('the error of a field with no error line shows until it is corrected', async () => {
  const onSubmit = jest.fn();
  await openSheet(onSubmit);

  await userEvent.press(screen.getByRole('checkbox'));
  await pressEnter();
  expect(screen.getByText(/tick the box/)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('checkbox'));
  expect(screen.queryByText(/tick the box/)).toBeNull();
});
