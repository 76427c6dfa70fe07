import {type ReactNode, useCallback, useState} from 'react';

import {useReportViews} from '../../features/api/audit/useReportViews';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useBill} from '../../features/api/bills/useBills';
import {CarriedContext} from '../../shared/ui/modals/CarriedContext';
import {useReopen} from '../forms/useReopen';
import {ChangeBillSheet} from './ChangeBillSheet';
import {NewBillSheet} from './NewBillSheet';
import {type BillTask, OpenBillContext, type OpenedBill} from './openBill';
import {PaySheet} from './PaySheet';
import {RefundSheet} from './RefundSheet';

type TaskSheetProps = {opened: OpenedBill; onChange: (opened?: OpenedBill) => void};

const TaskSheet = ({opened, onChange}: TaskSheetProps) => {
  const bill = useBill(opened.bill);
  useReportViews('bill', bill.id, bill.estimate ? undefined : [bill]);
  const start = (task: BillTask) => onChange({bill, task});

  switch (opened.task) {
    case 'change':
      return <ChangeBillSheet bill={bill} before={opened.bill} onClose={() => start('pay')} />;
    case 'refund':
      return <RefundSheet bill={bill} onClose={() => start('pay')} />;
    default:
      return <PaySheet bill={bill} onStart={start} onClose={() => onChange(undefined)} />;
  }
};

/** Holds the open bill for a whole screen, so that its sheet stays when its row moves or goes. */
export const BillSheets = ({children}: {children: ReactNode}) => {
  const [opened, setOpened] = useState<OpenedBill>();
  const open = useCallback(
    (bill: ShownBill, task: BillTask = 'pay') => setOpened({bill, task}),
    [],
  );
  useReopen<OpenedBill>(['bill'], setOpened);

  return (
    <CarriedContext context={OpenBillContext} value={open}>
      {children}
      {opened?.task === 'create' ? (
        <NewBillSheet blank={opened.bill} onMade={open} onClose={() => setOpened(undefined)} />
      ) : (
        opened && <TaskSheet key={opened.bill.id} opened={opened} onChange={setOpened} />
      )}
    </CarriedContext>
  );
};
