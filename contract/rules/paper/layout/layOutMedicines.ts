import type {DoseGrid, GridTime, MedicineLine} from '../pageContent';
import {cell, flow, isLong, part, type Piece, QUIET, row, rule, SIZES, stack, text} from './pieces';

const NUMBER_WIDTH = 10;
const DOSE_WIDTH = 25;
const USUAL_COLUMNS = 3;
const DAYS_WIDTH = 38;
const MAX_UNSPLIT_STEPS = 6;

const HALF_SUN = 'M2 19h20M7 19a5 5 0 0 1 10 0';
const ICONS: Record<GridTime, string> = {
  morning: `${HALF_SUN}M12 6v4M4 11l2.5 2.5M20 11l-2.5 2.5`,
  noon: 'M8 12a4 4 0 0 0 8 0a4 4 0 0 0-8 0M12 2v3M12 19v3M2 12h3M19 12h3M5 5l2 2M17 17l2 2M5 19l2-2M17 7l2-2',
  evening: `${HALF_SUN}M12 3v7M9 7l3 3l3-3`,
  night: 'M10 3a9 9 0 1 0 11 11a8 8 0 0 1-11-11z',
  daily: 'M3 12a9 9 0 0 0 18 0a9 9 0 0 0-18 0M12 7v5l3 2',
};

const layOutGrid = ({columns, rows}: DoseGrid) => {
  const daysWidth = rows.length > 1 ? DAYS_WIDTH : 0;
  const caption = {size: SIZES.tiny, align: 'center'} as const;
  const line = (days: string, pieces: Piece[]) =>
    row([cell(text(days, QUIET), daysWidth), ...pieces.map(each => cell(each))], 0, 'middle');
  const heads = columns.map(({time, label}) =>
    stack([{type: 'icon', path: ICONS[time], size: 9}, text(label, caption)]),
  );
  const steps = rows.flatMap(({days, cells}) => [
    rule(),
    line(
      days,
      cells.map(dose =>
        dose
          ? stack([text(dose.amount, {isBold: true, align: 'center'}), text(dose.unit, caption)])
          : text('–', {ink: 'secondary', align: 'center'}),
      ),
    ),
  ]);
  const piece = stack([line('', heads), ...steps]);
  return cell(
    {type: 'frame', ink: 'pale', weight: 0.4, padding: 1.5, piece},
    daysWidth + DOSE_WIDTH * Math.max(columns.length, USUAL_COLUMNS),
  );
};

const layOutMedicine = (medicine: MedicineLine, index: number) => {
  const {name, details, typedFields, directions, alerts, grid} = medicine;
  const typed = typedFields.map((field, place) =>
    text(typedFields[place + 1] ? `${field};` : field),
  );
  const words = stack([
    flow([
      text(name, {size: SIZES.large, isBold: true}),
      ...details.map(each => text(each, QUIET)),
    ]),
    ...(typed.length > 0 ? [flow(typed, 4)] : []),
    ...directions.map(line => text(line)),
    ...alerts.map(line => text(line, {ink: 'danger'})),
  ]);
  const number = text(String(index + 1), {ink: 'secondary'});
  const cells = [cell(number, NUMBER_WIDTH), cell(words), ...(grid ? [layOutGrid(grid)] : [])];
  const canSplit =
    isLong([name, typedFields.join(), ...directions]) ||
    (grid?.rows.length ?? 0) > MAX_UNSPLIT_STEPS;
  return part(stack([rule(), row(cells, 4)], 2.5), 2.5, {canSplit});
};

export const layOutMedicines = (heading: string, medicines: MedicineLine[]) =>
  medicines.length === 0
    ? []
    : [
        part(text(heading, {size: 10, isBold: true, ink: 'accent'}), 3, {staysWithNext: true}),
        ...medicines.map(layOutMedicine),
        part(rule(), 2.5),
      ];
