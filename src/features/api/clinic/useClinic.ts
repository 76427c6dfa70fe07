import {usePendingRecord} from '../../outbox/usePending';
import {useAppSelector} from '../../redux/hooks';
import {selectClinic} from '../../session/sessionSlice';
import {clinicApi} from './clinicApi';

/** The clinic and its doctors, with queued changes. It is there offline too; a centre has none. */
export const useClinic = () => usePendingRecord(clinicApi.pending, useAppSelector(selectClinic));
