import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {StyleSheet, View} from 'react-native';

import type {Displaced} from '../../../contract/schemas/appointments';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Checkbox} from '../../shared/ui/Checkbox';
import {IconButton} from '../../shared/ui/IconButton';
import {StatusTag} from '../../shared/ui/StatusTag';
import {TagRow} from '../../shared/ui/TagRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CallButton} from '../patients/CallButton';

type DisplacedRowProps = {
  visit: Displaced;
  proposedDoctorName?: string;
  isChecked: boolean;
  onCheck: (isChecked: boolean) => void;
  onMore: () => void;
};

export const DisplacedRow = ({
  visit,
  proposedDoctorName,
  isChecked,
  onCheck,
  onMore,
}: DisplacedRowProps) => {
  const {t} = useTranslation('appointments');
  const {slot} = useFormats();
  const {patientName: name, patientPhone: phone, proposal} = visit;

  return (
    <View style={styles.row}>
      <View style={styles.head}>
        <Checkbox
          label={name}
          detail={[slot(visit), visit.doctorName, t(`displaced.reasons.${visit.reason}`)].join(
            ' · ',
          )}
          isChecked={isChecked}
          onChange={onCheck}
          style={styles.choice}
        />
        {!!phone && <CallButton name={name} phone={phone} />}
        <IconButton icon={Ellipsis} label={t('displaced.more', {name})} onPress={onMore} />
      </View>
      <TagRow>
        <StatusTag
          tone={proposal ? (isChecked ? 'accent' : 'neutral') : 'warning'}
          label={
            proposal
              ? t('displaced.to', {when: slot(proposal), doctor: proposedDoctorName})
              : t('displaced.noRoom')
          }
        />
        {!phone && <StatusTag tone="warning" label={t('displaced.noPhone')} />}
      </TagRow>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: space.xs, padding: space.gutter, paddingLeft: space.lg},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  choice: {flex: 1},
});
