import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {MAX_GROUP_ITEMS, saveGroupInput} from '../../../contract/schemas/groups';
import {saveGroup} from '../../features/api/groups/groupWrites';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useSend} from '../../features/outbox/useSend';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {EditSheet} from '../forms/EditSheet';
import {useDraftList} from './useDraftList';

export const SaveAsGroupButton = memo(({subject}: {subject: VisitSubject}) => {
  const {t} = useTranslation('prescribing');
  const toaster = useToaster();
  const send = useSend();
  const ownerDoctorId = useMember()?.id ?? null;
  const {read} = useDraftList(subject);
  const [isNaming, setIsNaming] = useState(false);

  const handleOpen = () =>
    read().length > MAX_GROUP_ITEMS
      ? toaster.problem({code: 'too_many', values: {limit: MAX_GROUP_ITEMS}})
      : setIsNaming(true);

  const handleSave = async (name: string) => {
    if (await send(saveGroup({id: newId(), ownerDoctorId, name, items: read()}))) {
      toaster.success(t('groups.saved'));
    }
  };

  return (
    <>
      <Button variant="link" label={t('draft.saveAsGroup')} onPress={handleOpen} />
      <EditSheet
        isOpen={isNaming}
        title={t('draft.saveAsGroup')}
        label={t('groups.name')}
        schema={saveGroupInput.shape.name}
        onSave={handleSave}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
});
