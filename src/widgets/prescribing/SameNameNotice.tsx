import {useMemo} from 'react';

import {createNameFinder} from '../../../contract/rules/prescribing/createNameFinder';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

type SameNameNoticeProps = {
  kind: 'medicine' | 'groups';
  name: string;
  among?: readonly {id: string; name: string}[];
  /** The record being edited. */
  ownId?: string;
};

/** Warns, while a name is typed, that another medicine or group has it. */
export const SameNameNotice = ({kind, name, among, ownId}: SameNameNoticeProps) => {
  const {t} = useTranslation('prescribing');
  const findName = useMemo(
    () => createNameFinder(among?.filter(({id}) => id !== ownId) ?? []),
    [among, ownId],
  );
  const taken = findName(name);
  return !!taken && <Notice tone="warning" text={t(`${kind}.sameName`, {name: taken})} />;
};
