import {safetyKnowledgeSchema} from '../../../../contract/schemas/safetyKnowledge';
import {listIn, numberIn, readCatalogueFile, subjectsIn} from './readCatalogueFile';
import {readChartKnowledge} from './readChartKnowledge';
import {readAgeLimits, readLimits, readRouteLimits} from './readLimits';

const partsIn = (cell?: string) =>
  listIn(cell).map(part => {
    const [name, mg] = part.split(/ (?=[\d.]+$)/);
    return {name, mg: numberIn(mg)};
  });

const readWords = () => {
  const byKind: Record<string, string[]> = {};
  for (const {kind = '', words} of readCatalogueFile('words')) {
    (byKind[kind] ??= []).push(...listIn(words));
  }
  return byKind;
};

const byIngredient = (file: string) =>
  new Map(readCatalogueFile(file).map(row => [row.ingredient, row]));

const readIngredients = () => {
  const limitsOf = readLimits();
  const brands = byIngredient('brand-words');
  return readCatalogueFile('ingredients').map(row => ({
    ...row,
    ...limitsOf(row.name),
    synonyms: listIn(row.synonyms),
    classes: listIn(row.classes),
    brands: listIn(brands.get(row.name)?.brands),
  }));
};

const readVaccines = () =>
  readCatalogueFile('vaccines').map(row => ({
    ingredient: row.ingredient,
    maxMl: numberIn(row.maxMl),
    intervals: listIn(row.intervals).map(interval => {
      const [count, unit] = interval.split(' ');
      return {count: numberIn(count), unit: unit?.replace(/s?$/, 's')};
    }),
    schedule: {en: row.schedule, hi: row.scheduleHi},
  }));

export const readKnowledge = () =>
  safetyKnowledgeSchema.parse({
    ...readChartKnowledge(),
    ingredients: readIngredients(),
    classes: readCatalogueFile('classes').map(row => ({
      ...row,
      words: listIn(row.words),
      stems: listIn(row.stems),
    })),
    combinations: readCatalogueFile('combinations').map(row => ({
      names: listIn(row.names),
      parts: partsIn(row.parts),
    })),
    crossReactions: readCatalogueFile('cross-reactions').map(row => ({
      ...row,
      between: listIn(row.between),
      and: listIn(row.and),
    })),
    interactions: readCatalogueFile('interactions').map(row => ({
      ...row,
      between: subjectsIn(row.between),
      and: subjectsIn(row.and),
      plus: subjectsIn(row.plus),
    })),
    ageLimits: readAgeLimits(),
    routeLimits: readRouteLimits(),
    vaccines: readVaccines(),
    reasons: Object.fromEntries(readCatalogueFile('reasons').map(row => [row.id, row])),
    words: readWords(),
  });
