import {type AnyPgColumn, customType, foreignKey, uuid} from 'drizzle-orm/pg-core';

export const toIsoInstant = (stored: string) => new Date(stored).toISOString();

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
