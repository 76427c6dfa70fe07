import type {Medicine, StarterBrand} from '../../schemas/medicines';

/** Each brand is its product under another name and ID, the same on the device and the server. */
export const toBrandMedicines = (brands: readonly StarterBrand[], products: readonly Medicine[]) =>
  brands.flatMap(({id, name, brand, productIndex}): Medicine[] => {
    const product = products[productIndex];
    return product ? [{...product, id, name, brand, genericName: product.name}] : [];
  });
