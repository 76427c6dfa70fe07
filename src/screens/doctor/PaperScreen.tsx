import type {Stationery} from '../../../contract/rules/paper/pageContent';
import {marginsSchema, PAPERS} from '../../../contract/schemas/paper';
import {selectStationery} from '../../features/api/paper/selectStationery';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {useLayout} from '../../shared/theme/useLayout';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {SideBySide} from '../../shared/ui/screen/SideBySide';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormChipsField} from '../../widgets/forms/FormChipsField';
import {FormFooter} from '../../widgets/forms/FormFooter';
import {useLeaveGuard} from '../../widgets/forms/useLeaveGuard';
import {MarginField} from '../../widgets/paper/MarginField';
import {PaperPreview} from '../../widgets/paper/PaperPreview';
import {PictureRow} from '../../widgets/paper/PictureRow';
import {usePaperForm} from '../../widgets/paper/usePaperForm';

const PaperEditor = ({saved, isAdmin}: {saved: Stationery; isAdmin: boolean}) => {
  const {t} = useTranslation('paper');
  const {navigate} = useAppNavigation();
  const {hasTwoPanes} = useLayout();
  const {form, stationery} = usePaperForm(saved, (): void => leave(() => navigate('Settings')));
  const leave = useLeaveGuard(form);

  const preview = <PaperPreview stationery={stationery} />;
  const settings = (
    <>
      <Card variant="form">
        <FormChipsField
          form={form}
          name="paper"
          label={t('size')}
          options={PAPERS.map(value => ({value, label: value.toUpperCase()}))}
        />
        <FormChipsField
          form={form}
          name="hasLetterhead"
          label={t('header')}
          hint={t(stationery.letterhead ? 'letterheadHint' : 'plainHint')}
          options={[
            {value: false, label: t('plain')},
            {value: true, label: t('letterhead')},
          ]}
        />
      </Card>
      {!hasTwoPanes && preview}
      {stationery.letterhead && (
        <Card variant="form">
          {marginsSchema.keyof().options.map(side => (
            <MarginField key={side} form={form} side={side} />
          ))}
        </Card>
      )}
      <Card variant="rows">
        <PictureRow kind="signature" id={saved.prescriber.signatureId} />
        {isAdmin ? (
          <PictureRow kind="logo" id={saved.clinic.logoId} />
        ) : (
          <SettingsRow label={t('logo.label')} detail={t('logo.adminOnly')} />
        )}
      </Card>
    </>
  );

  return (
    <ScrollScreen title={t('title')} width="full" footer={<FormFooter form={form} />}>
      <SideBySide first={settings} second={hasTwoPanes && preview} />
    </ScrollScreen>
  );
};

export const PaperScreen = () => {
  const {id = '', isAdmin = false} = useMember() ?? {};
  const saved = useAppSelector(state => selectStationery(state, id));
  return saved && <PaperEditor saved={saved} isAdmin={isAdmin} />;
};
