import {describe, expect, test} from 'vitest';

import {toPrintedItem} from '../../../contract/rules/directions/toPrintedItem';
import {phraseKey} from '../../../contract/rules/medicines/lexicon';
import MESSAGES from '../../../contract/rules/safety/messages.json';
import {medicineSchema} from '../../../contract/schemas/medicines';
import {
  safetyKnowledge as knowledge,
  starterProducts as products,
} from '../../../server/src/features/medicines/catalogue';
import {readCatalogueFile} from '../../../server/src/features/medicines/readCatalogueFile';
import {itemOf, prescribe} from './prescribe';

const repeated = list => list.filter((entry, index) => list.indexOf(entry) !== index);
const namesWhere = isWrong => products.filter(isWrong).map(({name}) => name);
const withDefaults = products.filter(product => product.defaultDose);

describe('the products', () => {
  test('number at least 600, over at least 350 ingredients', () => {
    const ingredients = new Set(products.flatMap(p => p.ingredients.map(({name}) => name)));
    expect(products.length).toBeGreaterThanOrEqual(600);
    expect(ingredients.size).toBeGreaterThanOrEqual(350);
  });

  test('are well formed, each with its own code and name', () => {
    expect(namesWhere(product => !medicineSchema.safeParse(product).success)).toEqual([]);
    expect(namesWhere(({rxcui}) => rxcui !== null && !/^\d+$/.test(rxcui))).toEqual([]);
    expect(repeated(products.map(({id}) => id))).toEqual([]);
    expect(repeated(products.map(({name}) => name))).toEqual([]);
  });

  test('keep the IDs that stored prescriptions refer to', () => {
    expect(products.find(({name}) => name === 'Paracetamol 500 mg tablet').id).toBe(
      '02e30931-8ac0-54d4-ba95-acee5a7d7cf9',
    );
  });

  test('resolve to one listed ingredient for each part of the composition', () => {
    expect(
      namesWhere(
        ({composition, ingredients, unresolved}) =>
          unresolved.length > 0 || ingredients.length !== composition.split(' + ').length,
      ),
    ).toEqual([]);
  });

  test('state a daily maximum for an as-needed default, but for rehydration salts', () => {
    expect(
      namesWhere(({defaultFrequency}) => /needed(?!, max \d doses? a day)/.test(defaultFrequency)),
    ).toEqual(['Oral rehydration salts sachet for 1 litre']);
  });

  test('have a whole default or none', () => {
    expect(
      namesWhere(
        p => new Set([p.defaultDose, p.defaultFrequency, p.defaultDays].map(Boolean)).size > 1,
      ),
    ).toEqual([]);
  });

  test('have no default where the dose is individual', () => {
    const individual =
      /warfarin|acenocoumarol|insulin|methotrexate|lithium|morphine|codone|fentanyl|digoxin|phenytoin/i;
    expect(namesWhere(p => individual.test(p.name) && p.defaultDose)).toEqual([]);
  });

  test('have defaults that can be put into Hindi', () => {
    const inHindi = product => toPrintedItem(itemOf(product), product).wording.hi;
    expect(namesWhere(p => p.defaultDose && /[a-z]{3}/i.test(inHindi(p)))).toEqual([]);
  });

  test('have no adult default that trips a check by itself', () => {
    const findings = withDefaults.flatMap(product => Object.values(prescribe([product])).flat());
    expect(findings.map(({message, values}) => `${values.medicine}: ${message}`)).toEqual([]);
  });

  test('have no adult default that is too much for a sixteen-year-old of 60 kg', () => {
    const warnings = withDefaults
      .flatMap(product => prescribe([product], {age: 16, weightKg: 60}).warnings)
      .filter(({kind}) => kind === 'dose');
    expect(warnings.map(({message}) => message)).toEqual([]);
  });

  test("have no default for children that is over a child's limit", () => {
    const warnings = withDefaults
      .flatMap(product => prescribe([product], {age: Math.ceil(product.defaultFromAge)}).warnings)
      .filter(({kind}) => kind === 'dose');
    expect(warnings.map(({message}) => message)).toEqual([]);
  });
});

describe('the knowledge', () => {
  const ingredients = knowledge.ingredients.map(({name}) => name);
  const classes = knowledge.classes.map(({id}) => id);
  const missingFrom = (known, used) => used.filter(id => !known.includes(id));

  test('names each ingredient and class once', () => {
    expect(repeated([...ingredients, ...classes])).toEqual([]);
  });

  test('refers only to ingredients and classes that exist', () => {
    const memberships = knowledge.ingredients.flatMap(entry => entry.classes);
    const subjects = [
      ...knowledge.crossReactions.flatMap(({between, and}) => [...between, ...and]),
      ...knowledge.interactions.flatMap(r => [...r.between, ...r.and, ...r.plus].map(({id}) => id)),
      ...knowledge.ageLimits.flatMap(limit => limit.subjects),
      ...knowledge.routeLimits.flatMap(limit => [limit.subjects ?? [], limit.except ?? []].flat()),
    ];
    const parts = [
      ...knowledge.combinations.flatMap(entry => entry.parts.map(({name}) => name)),
      ...['dose-limits', 'course-limits', 'vaccines']
        .flatMap(readCatalogueFile)
        .map(row => row.ingredient),
      ...readCatalogueFile('child-doses').flatMap(row => row.ingredients.split('|')),
    ];
    expect(missingFrom(classes, memberships)).toEqual([]);
    expect(missingFrom(memberships, classes)).toEqual([]);
    expect(
      missingFrom([...ingredients, ...classes, ...knowledge.words.notMedicine], subjects),
    ).toEqual([]);
    expect(missingFrom(ingredients, parts)).toEqual([]);
  });

  test('gives one row of dose limits for each ingredient and scope', () => {
    const scopes = readCatalogueFile('dose-limits').map(row =>
      [row.ingredient, row.route, row.underYears, row.labelHas].join(),
    );
    expect(repeated(scopes)).toEqual([]);
  });

  test('has a worded reason for every rule, and no spare ones', () => {
    const {interactions, ageLimits, routeLimits, cautions} = knowledge;
    const used = new Set(
      [...interactions, ...ageLimits, ...routeLimits, ...cautions].map(r => r.reason),
    );
    expect([...used].sort()).toEqual(Object.keys(knowledge.reasons).sort());
  });

  test('gives no name two meanings, however it is spelt', () => {
    const keys = [
      ...knowledge.ingredients.map(({name, synonyms, brands}) => [name, ...synonyms, ...brands]),
      ...knowledge.combinations.map(({names}) => names),
      ...knowledge.classes.map(({words}) => words),
    ].flatMap(names => [...new Set(names.map(phraseKey))]);
    expect(repeated(keys)).toEqual([]);
  });

  test('never calls anything safe or free of interactions', () => {
    expect(JSON.stringify([MESSAGES, knowledge.reasons])).not.toMatch(
      /\bsafe|no interaction|सुरक्षित/i,
    );
  });
});
