import {PARACETAMOL, startConsulting} from '../support/consulting';
import {openConsultation} from './consultation';
import {expect, test, WIDE} from './fixtures';
import {userOn} from './userOn';

const overlap = (one, other) =>
  one.x < other.x + other.width &&
  other.x < one.x + one.width &&
  one.y < other.y + other.height &&
  other.y < one.y + one.height;

for (const [size, options] of Object.entries({phone: {}, desk: WIDE})) {
  test(`a toast names its patient, clear of the title, Back and the main button (${size})`, async ({
    clinic,
    openAs,
  }) => {
    const {doctor, pharmacy, prescribe} = await startConsulting(clinic, {name: 'Asha Rao'});
    const other = await clinic.addPatient({name: 'Bilal Khan'});
    const visit = await doctor.post('/visits', {patientId: other.id});
    const cancelled = await prescribe([PARACETAMOL], {visitId: visit.id});
    const shown = await prescribe([PARACETAMOL]);
    const page = await openAs(pharmacy, {path: `dispense/${shown.id}`, ...options});
    const counter = userOn(page);
    await counter.sees(PARACETAMOL.name);
    const controls = [
      page.getByRole('heading', {level: 1}),
      counter.find('button', 'Back'),
      counter.find('button', 'Mark dispensed'),
    ];
    const boxes = await Promise.all(controls.map(control => control.boundingBox()));

    await doctor.patch(`/prescriptions/${cancelled.id}`, {status: 'cancelled'});
    const toast = counter.find('button', 'Dismiss').locator('..');
    await expect(toast).toContainText(/Prescription cancelled.*Bilal Khan/);
    const covered = await toast.boundingBox();
    expect(boxes.filter(box => overlap(box, covered))).toEqual([]);
  });
}

test('at a desk, a toast leaves the diagnosis and its tick box in view', async ({
  clinic,
  openAs,
}) => {
  const consulting = await startConsulting(clinic);
  await consulting.doctor.patch(`/visits/${consulting.visit.id}`, {diagnosis: 'Viral fever'});
  const screen = await openConsultation(openAs, consulting, WIDE);
  await screen.add(PARACETAMOL);
  const tickBox = await screen.page
    .getByRole('checkbox', {name: 'Print the diagnosis'})
    .boundingBox();
  await userOn(screen.page).press('Finalise');

  const toast = await screen.button('Dismiss').first().locator('..').boundingBox();
  expect(toast.x + toast.width).toBeLessThan(tickBox.x);
});
