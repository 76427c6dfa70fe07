import {toBrandMedicines} from '../../../../contract/rules/medicines/toBrandMedicines';
import {digest} from '../../shared/access/secrets';
import {readBrands} from './readBrands';
import {readProducts} from './readProducts';
import {safetyKnowledge} from './safetyKnowledge';

export {safetyKnowledge};

export const starterProducts = readProducts(safetyKnowledge);

export const starterBrands = readBrands(starterProducts);

export const starterMedicines = [
  ...starterProducts,
  ...toBrandMedicines(starterBrands, starterProducts),
];

export const starterById = new Map(starterMedicines.map(medicine => [medicine.id, medicine]));

/** Changes with any edit to the catalogue's files. */
export const catalogueVersion = digest(JSON.stringify([safetyKnowledge, starterMedicines])).slice(
  0,
  16,
);
