import {digest} from '../../shared/access/secrets';
import {readKnowledge} from './readKnowledge';
import {readProducts} from './readProducts';

export const safetyKnowledge = readKnowledge();

export const starterMedicines = readProducts(safetyKnowledge);

export const starterById = new Map(starterMedicines.map(medicine => [medicine.id, medicine]));

/** Changes with any edit to the catalogue's files. */
export const catalogueVersion = digest(JSON.stringify([safetyKnowledge, starterMedicines])).slice(
  0,
  16,
);
