import {useCentres} from '../../features/api/centres/useCentres';
import {DataList} from '../../shared/ui/lists/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AddCentreCard} from '../../widgets/centres/AddCentreCard';
import {CentreCard} from '../../widgets/centres/CentreCard';
import {CENTRE_ICONS} from '../../widgets/centres/centreIcons';

export const CentresScreen = () => {
  const {t} = useTranslation('centres', {keyPrefix: 'partners'});
  const source = useCentres();
  return (
    <Screen title={t('title')}>
      <DataList
        layout="cards"
        source={source}
        header={<AddCentreCard />}
        keyOf={centre => centre.id}
        renderRow={centre => <CentreCard centre={centre} />}
        empty={{icon: CENTRE_ICONS.lab, title: t('empty'), text: t('emptyHelp')}}
      />
    </Screen>
  );
};
