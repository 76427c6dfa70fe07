export type CentresRoutes = {
  Orders: undefined;
  Order: {orderId: string};
  Report: {reportId: string};
  Centres: undefined;
  Incoming: undefined;
  Done: undefined;
  Dispense: {prescriptionId: string};
  OwnCentre: undefined;
};
