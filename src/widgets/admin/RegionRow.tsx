import {useState} from 'react';

import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type Region, countryName, timezoneName} from './regions';
import {RegionSheet} from './RegionSheet';

type RegionRowProps = {region: Region; onChange: (region: Region) => void};

export const RegionRow = ({region, onChange}: RegionRowProps) => {
  const {t} = useTranslation('admin');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        label={t('region.title')}
        value={`${countryName(region.country)} · ${timezoneName(region.timezone)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RegionSheet onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
};
