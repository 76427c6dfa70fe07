import type {Medicine, StarterBrand} from '../../../../contract/schemas/medicines';
import {readCatalogueFile} from './readCatalogueFile';
import {starterId} from './readProducts';

export const readBrands = (products: Medicine[]) => {
  const indexByName = new Map(products.map(({name}, index) => [name, index]));
  return readCatalogueFile('brands').map(
    ({code, brand = '', name = '', product = ''}): StarterBrand => {
      const productIndex = indexByName.get(product);
      if (productIndex === undefined) {
        throw new Error(`brands.csv ties ${name} to "${product}", which products.csv lacks`);
      }
      return {id: starterId(`brand ${code}`), name, brand, productIndex};
    },
  );
};
