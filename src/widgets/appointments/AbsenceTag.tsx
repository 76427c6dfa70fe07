import {StatusTag} from '../../shared/ui/StatusTag';
import {useAbsenceText} from './useAbsenceText';

export const AbsenceTag = ({doctorId}: {doctorId: string}) => {
  const text = useAbsenceText()(doctorId);
  return !!text && <StatusTag tone="warning" label={text} />;
};
