import {ordersApi} from './ordersApi';

export const useDoctorInboxCount = () => ordersApi.useDoctorInboxQuery().data?.count;

export const useCentreInboxCount = () => ordersApi.useCentreInboxQuery().data?.count;
