import {StackActions} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Trash from 'lucide-react-native/icons/trash';

import {selectFindPatient} from '../../features/api/patients/selectPatients';
import {formWanted} from '../../features/drafts/formsSlice';
import {sweepKeptFiles} from '../../features/drafts/keptFiles';
import {
  type KeptForm,
  keptForms,
  mapFormKey,
  selectKeptForms,
} from '../../features/drafts/keptForms';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {useSession} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {IconButton} from '../../shared/ui/IconButton';
import {useConfirmDiscard} from '../../shared/ui/modals/useConfirm';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {useTranslation} from '../../shared/ui/useTranslation';

export const UnfinishedFormsScreen = () => {
  const {t} = useTranslation(['outbox', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const confirmDiscard = useConfirmDiscard();
  const {clinic} = useSession();
  const items = useAppSelector(selectKeptForms);
  const findPatient = useAppSelector(selectFindPatient);

  const open = (form: KeptForm) => {
    const {route} = form;
    // Its patient may have been merged into another record since.
    const key = mapFormKey(form.key, id => findPatient(id)?.id ?? id);
    if (!items.some(item => item.key === key)) {
      dispatch(keptForms.put(key, {...form, key}));
      dispatch(keptForms.remove(form.key));
    }
    dispatch(formWanted(key));
    navigation.dispatch(StackActions.popTo(route?.name ?? 'Home', route?.params));
  };

  const discard = async ({key}: KeptForm) => {
    if (await confirmDiscard()) {
      dispatch(keptForms.remove(key));
      dispatch(sweepKeptFiles());
    }
  };

  const renderRow = (form: KeptForm) => (
    <ListRow
      key={form.key}
      icon={FilePenLine}
      title={form.title}
      subtitle={[form.about, formats.dateTime(form.typedAt, clinic?.utcOffsetMin)]}
      onPress={() => open(form)}
      actions={
        <IconButton
          icon={Trash}
          label={t('actionOn', {action: t('common:actions.discard'), title: form.title})}
          onPress={() => discard(form)}
        />
      }
    />
  );

  return (
    <ScrollScreen title={t('forms.title')} subtitle={t('forms.help')} width="form">
      {items.length > 0 ? (
        <Card variant="rows">{items.map(renderRow)}</Card>
      ) : (
        <EmptyState icon={Check} title={t('forms.emptyTitle')} text={t('forms.emptyText')} />
      )}
    </ScrollScreen>
  );
};
