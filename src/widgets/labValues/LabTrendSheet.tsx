import {Fragment, useState} from 'react';
import {View} from 'react-native';

import {groupByTest} from '../../../contract/rules/chart/labSeries';
import {useShownLabValues} from '../../features/api/labValues/useLabValues';
import {usePatient} from '../../features/api/patients/usePatient';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {DetailText} from '../../shared/ui/DetailText';
import {Divider} from '../../shared/ui/Divider';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DatedValueRow} from './DatedValueRow';
import {LabTrendChart} from './LabTrendChart';
import {useLabText} from './useLabText';

type LabTrendSheetProps = {
  patientId: string;
  /** The tests to choose between, from `seriesKeyOf`. It opens on the first. */
  keys: string[];
  onClose: () => void;
};

export const LabTrendSheet = ({patientId, keys, onClose}: LabTrendSheetProps) => {
  const {t} = useTranslation('labs');
  const {nameOf} = useLabText();
  const isOwn = useMember()?.role === 'patient';
  const {data} = usePatient(patientId);
  const patient = isOwn ? undefined : data;
  const {all, source} = useShownLabValues(patientId);
  const [chosenKey, setChosenKey] = useState(keys[0]);
  const offered = groupByTest(all).filter(({key}) => keys.includes(key));
  const series = offered.find(({key}) => key === chosenKey);
  const isUnknown = series && !series.latest.reading.testId;

  return (
    <Sheet
      title={series ? nameOf(series.latest.reading) : t('title')}
      subtitle={patient?.name}
      onClose={onClose}>
      {offered.length > 1 && (
        <ChoiceChips
          isCompact
          label={t('title')}
          options={offered.map(({key, latest}) => ({value: key, label: nameOf(latest.reading)}))}
          value={chosenKey}
          onChange={setChosenKey}
        />
      )}
      {series ? (
        <LabTrendChart series={series} />
      ) : (
        <DetailText isCentred>{t('withdrawn')}</DetailText>
      )}
      <View>
        {series?.values.map((value, index) => (
          <Fragment key={value.id}>
            {index > 0 && <Divider />}
            <DatedValueRow value={value} patient={patient} />
          </Fragment>
        ))}
      </View>
      {source.loadMore && (
        <Button variant="link" label={t('earlier')} onPress={() => source.loadMore?.()} />
      )}
      <DetailText isCentred>{isOwn ? t('askDoctor') : isUnknown && t('unknownTest')}</DetailText>
    </Sheet>
  );
};
