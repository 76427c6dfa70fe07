import type {ReactNode} from 'react';

import {DetailText} from '../../shared/ui/DetailText';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {TagRow} from '../../shared/ui/TagRow';
import {Text} from '../../shared/ui/Text';

type InboxRowProps = {
  patientName: string;
  request: string;
  sender: string;
  time: string;
  onPress: () => void;
  children: ReactNode;
};

export const InboxRow = ({
  patientName,
  request,
  sender,
  time,
  onPress,
  children,
}: InboxRowProps) => (
  <ListRow
    title={patientName}
    leading={<InitialsBadge name={patientName} />}
    note={time}
    onPress={onPress}>
    <Text numberOfLines={2}>{request}</Text>
    <DetailText>{sender}</DetailText>
    <TagRow>{children}</TagRow>
  </ListRow>
);
