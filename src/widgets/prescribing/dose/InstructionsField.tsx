import {View} from 'react-native';

import {
  foodChipsOf,
  INJECTION_ROUTE_CHIPS,
  siteChipsOf,
} from '../../../../contract/rules/medicines/chips';
import {
  readInstructions,
  withFood,
  withRoute,
  withSite,
} from '../../../../contract/rules/prescribing/editInstructions';
import {ChoiceChips} from '../../../shared/ui/ChoiceChips';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {FormTextField} from '../../forms/FormTextField';
import type {DoseEditor} from './useDoseEditor';

/** Free text, with chips for food or for a side. Tapping the chosen chip clears it. */
export const InstructionsField = ({editor}: {editor: DoseEditor}) => {
  const {t} = useTranslation('prescribing');
  const {form, product, change} = editor;
  const {instructions} = editor.values;
  const {relation, route, side} = readInstructions(instructions);
  const isInjectedHere = editor.values.isGivenHere && product.route === 'injection';
  const foods = isInjectedHere ? [] : foodChipsOf(product);
  const sites = siteChipsOf(product);

  return (
    <View>
      <FormTextField form={form} name="instructions" label={t('dose.instructions')} />
      {isInjectedHere && (
        <ChoiceChips
          isCompact
          isSingleLine
          label={t('givenHere.route')}
          options={INJECTION_ROUTE_CHIPS.map(value => ({
            value,
            label: t(`givenHere.routes.${value}`),
          }))}
          value={route}
          onChange={next =>
            change({instructions: withRoute(instructions, next === route ? undefined : next)})
          }
        />
      )}
      {foods.length > 0 && (
        <ChoiceChips
          isCompact
          isSingleLine
          label={t('dose.food')}
          options={foods.map(value => ({
            value,
            label: t(`dose.foods.${value}`),
          }))}
          value={relation}
          onChange={next =>
            change({instructions: withFood(instructions, next === relation ? undefined : next)})
          }
        />
      )}
      {sites.length > 0 && (
        <ChoiceChips<string>
          isCompact
          label={t('dose.side')}
          options={sites.map(site => ({value: site.side, label: t(`dose.sides.${site.side}`)}))}
          value={side}
          onChange={next => {
            const site = sites.find(each => each.side === next && next !== side);
            change({instructions: withSite(instructions, site)});
          }}
        />
      )}
    </View>
  );
};
