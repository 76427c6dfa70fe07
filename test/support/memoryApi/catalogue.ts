import {execFileSync} from 'node:child_process';

// The server's reader is an ES module, which Jest cannot load, so it runs in a process of its own.
export const {knowledge, medicines} = JSON.parse(
  execFileSync(process.execPath, ['--import', 'tsx', 'test/support/memoryApi/printCatalogue.ts'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  }),
);

/** A prescription item with the catalogue's default directions. */
export const itemNamed = name => {
  const medicine = medicines.find(each => each.name === name);
  return {
    medicineId: medicine.id,
    name,
    dose: medicine.defaultDose,
    frequency: medicine.defaultFrequency,
    days: medicine.defaultDays,
    instructions: medicine.defaultInstructions,
  };
};
