import {listIn, numberIn, numbersIn, readCatalogueFile} from './readCatalogueFile';

/** Every column that is not named here holds a number. */
const readLimitFile = (file: string) =>
  readCatalogueFile(file).map(({ingredient, route, labelHas, severity, ...figures}) => ({
    ingredient,
    isGeneral: !route && !labelHas && !figures.underYears,
    limit: {route, labelHas: labelHas && listIn(labelHas), severity, ...numbersIn(figures)},
  }));

const readChildDoses = () =>
  readCatalogueFile('child-doses').map(
    ({ingredients, route, frequency, instructions = '', ...figures}) => {
      const [ingredient, ...partners] = listIn(ingredients);
      return {ingredient, partners, route, frequency, instructions, ...numbersIn(figures)};
    },
  );

/** Gives the fields that the limit files add to an ingredient. */
export const readLimits = () => {
  const doseRows = readLimitFile('dose-limits');
  const courseRows = readLimitFile('course-limits');
  const childDoses = readChildDoses();
  return (name?: string) => {
    const isOwn = ({ingredient}: {ingredient?: string}) => ingredient === name;
    const own = doseRows.filter(isOwn);
    return {
      ...own.find(({isGeneral}) => isGeneral)?.limit,
      narrowerLimits: own.filter(({isGeneral}) => !isGeneral).map(({limit}) => limit),
      courseLimits: courseRows.filter(isOwn).map(({limit}) => limit),
      childDoses: childDoses.filter(isOwn),
    };
  };
};

export const readAgeLimits = () =>
  readCatalogueFile('age-limits').map(row => ({
    ...row,
    subjects: listIn(row.subjects),
    underYears: numberIn(row.underYears),
    isAnyRoute: row.anyRoute === 'yes',
    fromStrength: numberIn(row.fromStrength),
    labelHas: row.labelHas && listIn(row.labelHas),
  }));

export const readRouteLimits = () =>
  readCatalogueFile('route-limits').map(({reason, ...lists}) => ({
    reason,
    ...Object.fromEntries(
      Object.entries(lists).map(([column, cell]) => [column, cell && listIn(cell)]),
    ),
  }));
