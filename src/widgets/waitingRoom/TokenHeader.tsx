import type {DataOf} from '../../features/http/request';
import {GradientHeader} from '../../shared/ui/screen/GradientHeader';
import {TokenCard} from './TokenCard';

export const TokenHeader = ({page}: {page: DataOf<'GET /tokens/:key'>}) => (
  <GradientHeader title={page.clinicName}>
    <TokenCard entry={page} />
  </GradientHeader>
);
