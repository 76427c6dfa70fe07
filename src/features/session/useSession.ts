import {useAppSelector, useServices} from '../redux/hooks';
import {selectMember, sessionSlice} from './sessionSlice';

export const useSession = () => useAppSelector(sessionSlice.selectSlice);

export const useMember = () => useAppSelector(selectMember);

export const useSessionControl = () => useServices().session;
