import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';

import {isActive} from '../../../contract/rules/queue/moves';
import {selectQueue} from '../../features/api/queue/selectQueue';
import {useAppSelector} from '../../features/redux/hooks';
import type {RootState} from '../../features/redux/storeTypes';
import {space} from '../../shared/theme/metrics';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';

const selectMove = (state: RootState, visitId: string) => {
  const queue = selectQueue(state);
  const ofVisit = queue.filter(each => each.visitId === visitId);
  const entry = ofVisit.find(isActive) ?? ofVisit[0];
  if (!entry || entry.status === 'in_consultation' || entry.status === 'done') {
    return undefined;
  }
  // A transfer closes the entry, and makes another that keeps its time of joining.
  const transferred = queue.find(
    ({patientId, joinedAt, status}) =>
      patientId === entry.patientId && joinedAt === entry.joinedAt && status !== 'removed',
  );
  const doctor = state.session.clinic?.doctors.find(({id}) => id === transferred?.doctorId);
  return doctor && doctor.id !== entry.doctorId
    ? {kind: 'transferred' as const, doctor: doctor.displayName}
    : {kind: transferred?.status === 'waiting' ? transferred.status : entry.status};
};

/** Says when the patient of an open visit is no longer with this doctor in the queue. */
export const EntryMovedNotice = ({visitId}: {visitId: string}) => {
  const {t} = useTranslation('prescribing', {keyPrefix: 'entryMoved'});
  const move = useAppSelector(state => selectMove(state, visitId), shallowEqual);
  return (
    move && (
      <Gutter style={styles.above}>
        <Notice tone="warning" title={t(move.kind, {doctor: move.doctor})} text={t('text')} />
      </Gutter>
    )
  );
};

const styles = StyleSheet.create({above: {paddingBottom: space.gutter}});
