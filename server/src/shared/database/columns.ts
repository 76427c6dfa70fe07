import {type AnyPgColumn, customType, foreignKey, uuid} from 'drizzle-orm/pg-core';

// A queue holds hundreds of these, and text in UTC needs only rearranging.
export const toIsoInstant = (stored: string) =>
  stored.endsWith('+00')
    ? `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${`${stored.slice(20, -3)}000`.slice(0, 3)}Z`
    : new Date(stored).toISOString();

/** A moment, read and written as the ISO text that the API carries. */
export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toIsoInstant,
});

export const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** A reference that cannot point into another clinic. */
export const withinClinic = (
  name: string,
  columns: [clinicId: AnyPgColumn, id: AnyPgColumn],
  target: {clinicId: AnyPgColumn; id: AnyPgColumn},
) => foreignKey({name, columns, foreignColumns: [target.clinicId, target.id]});
