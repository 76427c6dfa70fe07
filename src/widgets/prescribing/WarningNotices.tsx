import type {Warning} from '../../../contract/schemas/prescriptions';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import type {Tone} from '../../shared/theme/colors';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

type WarningNoticesProps = {
  warnings: readonly Warning[];
  /** In place of each warning's kind. */
  title?: string;
  tone?: Tone;
};

export const WarningNotices = ({warnings, title, tone = 'danger'}: WarningNoticesProps) => {
  const {t} = useTranslation('prescribing');
  const {finding} = useSafetyWording();
  // With their reasons withheld, two warnings about one medicine read the same.
  const byMessage = new Map(warnings.map(warning => [warning.message, warning]));

  return [...byMessage.values()].map(warning => (
    <Notice
      key={warning.key}
      tone={tone}
      title={title ?? t(`warnings.kinds.${warning.kind}`)}
      text={finding(warning)}
    />
  ));
};
