import Printer from 'lucide-react-native/icons/printer';

import {useCentres} from '../../features/api/centres/useCentres';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CENTRE_ICONS} from './centreIcons';

type PharmacySheetProps = {
  value: string | null;
  onSelect: (id: string | null) => void;
  onClose: () => void;
};

export const PharmacySheet = (sheet: PharmacySheetProps) => {
  const {t} = useTranslation('centres');
  const pharmacies = useCentres().items?.filter(centre => centre.type === 'pharmacy');

  return (
    <OptionSheet<string | null>
      {...sheet}
      title={t('types.pharmacy')}
      subtitle={pharmacies?.length === 0 ? t('pharmacy.noneLinked') : undefined}
      options={[
        ...(pharmacies ?? []).map(({id, name, hasNoUsers}) => ({
          value: id,
          label: name,
          detail: hasNoUsers ? t('partners.notJoined') : undefined,
          icon: CENTRE_ICONS.pharmacy,
        })),
        {value: null, label: t('pharmacy.none'), icon: Printer},
      ]}
    />
  );
};
