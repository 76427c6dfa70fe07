import {quantityOf} from '../../../contract/rules/directions/quantityOf';
import {readDirections} from '../../../contract/rules/directions/readDirections';
import {wordQuantity} from '../../../contract/rules/directions/wording/wordAmounts';
import {wordDirections} from '../../../contract/rules/directions/wording/wordDirections';

const product = (form, amounts, {route = 'oral', perMl = null, unit = 'mg', name = 'x'} = {}) => ({
  name: '',
  form,
  route,
  ingredients: amounts.map(amount => ({name, amount, unit, perMl})),
});

export const PRODUCTS = {
  '500 mg': product('tablet', [500]),
  '10 mg': product('tablet', [10]),
  '5 mg': product('tablet', [5]),
  '2 mg': product('tablet', [2]),
  '0.5 mg': product('tablet', [0.5]),
  '50 mcg': product('tablet', [0.05]),
  '875+125': product('tablet', [875, 125]),
  '60000 IU': product('capsule', [60000], {unit: 'iu'}),
  syrup: product('syrup', [250], {perMl: 5}),
  drops: product('oral drops', [100], {perMl: 1}),
  eye: product('eye drops', [], {route: 'eye'}),
  ear: product('ear drops', [], {route: 'ear'}),
  cream: product('cream', [], {route: 'skin'}),
  inhaler: product('inhaler', [0.1], {route: 'inhaled'}),
  sachet: product('sachet', []),
  insulin: product('injection', [100], {route: 'injection', perMl: 1, unit: 'iu', name: 'insulin'}),
};

/** Reads `product|dose|frequency|days|instructions`. */
export const read = (written, language = 'en') => {
  const [name, dose, frequency, days, instructions = ''] = written.split('|');
  const reading = readDirections(
    {dose, frequency, days: Number(days), instructions},
    PRODUCTS[name],
  );
  const quantity = reading.directions && quantityOf(reading.directions, PRODUCTS[name]);
  return {
    ...reading,
    wording: reading.directions && wordDirections(reading.directions, language),
    quantity: quantity ? wordQuantity(quantity, language) : null,
    meanings: reading.meanings?.map(meaning => wordDirections(meaning, language)),
  };
};
