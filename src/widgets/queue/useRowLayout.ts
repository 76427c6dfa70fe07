import {useWindowDimensions} from 'react-native';

import {hasLargeText} from '../../shared/theme/largeText';
import {space, widths} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';

/** One line of columns; two lines; two lines with only the minutes waited; as many lines as it takes. */
export type RowLayout = 'table' | 'twoLines' | 'narrow' | 'stacked';

const TABLE_FROM = 1080;
const TWO_LINES_FROM = 520;

/** The layout of a queue's rows, where that many queues stand side by side. */
export const useRowLayout = (columns = 1): RowLayout => {
  const {isWide} = useLayout();
  const screenWidth = Math.min(useWindowDimensions().width - widths.rail, widths.full);
  const width = (screenWidth - 2 * space.xl) / Math.max(columns, 1);
  if (!isWide || hasLargeText()) {
    return 'stacked';
  }
  return width >= TABLE_FROM ? 'table' : width >= TWO_LINES_FROM ? 'twoLines' : 'narrow';
};
