import {
  listIn,
  numberIn,
  numbersIn,
  readCatalogueFile,
  subjectsIn,
  type CatalogueRow,
} from './readCatalogueFile';

const CAUTION_FILES = [
  'pregnancy',
  'breastfeeding',
  'kidney',
  'liver',
  'conditions',
  'results',
  'old-age',
];

/** A subject with a minus before it is left out of the classes beside it. */
const productsIn = (row: CatalogueRow) => {
  const subjects = subjectsIn(row.subjects);
  const except = subjects.filter(({id}) => id.startsWith('-')).map(({id}) => id.slice(1));
  return {
    subjects: subjects.filter(({id}) => !id.startsWith('-')),
    except: except.length > 0 ? except : undefined,
    routes: row.routes && listIn(row.routes),
  };
};

const criteriaIn = (cell?: string) =>
  cell &&
  listIn(cell).map(criterion => {
    const [id, comparator, threshold] = criterion.split(/([<>]=?)/);
    return {id, comparator, threshold: numberIn(threshold)};
  });

const readCautions = () =>
  CAUTION_FILES.flatMap(name => readCatalogueFile(`cautions-${name}`)).map(row => ({
    ...row,
    ...productsIn(row),
    when: criteriaIn(row.when),
    also: criteriaIn(row.also),
    unless: criteriaIn(row.unless),
    unlessLabel: row.unlessLabel && listIn(row.unlessLabel),
    overDays: numberIn(row.overDays),
  }));

const readLabTests = () => {
  const otherUnits = readCatalogueFile('lab-units');
  const ranges = readCatalogueFile('lab-ranges');
  return readCatalogueFile('lab-tests').map(row => {
    const isOwn = ({tests}: CatalogueRow) => listIn(tests).includes(row.id ?? '');
    const {unit: usual, plainFrom, plainTo} = row;
    const units: CatalogueRow[] = [
      {unit: usual, factor: '1', plainFrom, plainTo},
      ...otherUnits.filter(isOwn),
    ];
    return {
      ...row,
      words: listIn(row.words),
      shelfDays: numberIn(row.shelfDays),
      units: usual ? units.map(each => ({...numbersIn(each), unit: each.unit})) : [],
      ranges: ranges.filter(isOwn).map(each => ({...numbersIn(each), sex: each.sex})),
    };
  });
};

/** The chart's part of the knowledge, before it is parsed. */
export const readChartKnowledge = () => ({
  conditions: readCatalogueFile('conditions').map(row => ({
    ...row,
    words: listIn(row.words),
    implies: listIn(row.implies),
    qualifiers: listIn(row.qualifiers),
    passes: row.passes === 'yes',
    egfr: numberIn(row.egfr),
  })),
  conditionCues: readCatalogueFile('condition-cues').map(({cue, words}) => ({
    cue,
    words: listIn(words),
  })),
  labTests: readLabTests(),
  labPanels: readCatalogueFile('lab-panels').map(row => ({
    names: listIn(row.names),
    tests: listIn(row.tests),
  })),
  cautions: readCautions(),
  longTerm: readCatalogueFile('long-term').map(row => ({
    ...productsIn(row),
    fromDays: numberIn(row.fromDays),
  })),
  monitoring: readCatalogueFile('monitoring').map(row => ({
    ...numbersIn(row),
    ...productsIn(row),
    tests: listIn(row.tests),
    order: row.order,
  })),
});
