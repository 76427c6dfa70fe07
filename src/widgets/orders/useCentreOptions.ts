import Printer from 'lucide-react-native/icons/printer';

import type {Centre} from '../../../contract/schemas/centres';
import type {Option} from '../../shared/ui/option';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CENTRE_ICONS} from '../centres/centreIcons';

/** Where a test can go: each linked centre, then any lab, whose value is null. */
export const useCentreOptions = (centres: readonly Centre[]): Option<string | null>[] => [
  ...centres.map(({id, name, type}) => ({value: id, label: name, icon: CENTRE_ICONS[type]})),
  {value: null, label: useTranslation('centres').t('ordering.anyLab'), icon: Printer},
];
