import {useState} from 'react';

import type {StoredMedicineHistory} from '../../../contract/schemas/chart';
import {useFormats} from '../../features/localisation/useFormats';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';

type StoppedMedicinesProps = Pick<StoredMedicineHistory, 'stops'> & {patientName: string};

export const StoppedMedicines = ({stops, patientName}: StoppedMedicinesProps) => {
  const {t} = useTranslation('chart', {keyPrefix: 'stop'});
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="link"
        label={t('link', {number: stops.length})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('list')} subtitle={patientName} onClose={() => setIsOpen(false)}>
          <Card variant="rows">
            {stops.map(({id, name, date, memberName, reason}) => (
              <ListRow key={id} title={name} subtitle={[formats.date(date), memberName]}>
                <DetailText tone="ink">{reason}</DetailText>
              </ListRow>
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
};
