import type {Prescription} from '../../../contract/schemas/prescriptions';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

/** For the clinic and the pharmacy alike: what was handed over offline and should not have been. */
export const HandoverNotices = ({
  prescription: {items, uncheckedHandovers},
}: {
  prescription: Prescription;
}) => {
  const {t} = useTranslation('records', {keyPrefix: 'prescription'});
  const when = useTimeFormats();

  return uncheckedHandovers.map(({conflict, medicineIds, at}, index) => {
    const names = items
      .filter(item => medicineIds.includes(item.medicineId))
      .map(item => item.name);
    return (
      <Notice
        key={index}
        tone="danger"
        title={t(`handovers.${conflict}`)}
        text={t('handoverHelp', {medicines: names.join(', '), time: when.dayAndTime(at)})}
      />
    );
  });
};
