import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

const ARROWS = {low: ArrowDown, high: ArrowUp};

/** The tone and icon of a vital sign or lab value that is not normal. Words go with them. */
export const markOf = (isDangerous: boolean, side: keyof typeof ARROWS | null) =>
  isDangerous
    ? ({tone: 'danger', icon: TriangleAlert} as const)
    : ({tone: 'warning', icon: side ? ARROWS[side] : CircleAlert} as const);
