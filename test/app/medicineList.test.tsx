import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {toClinicMedicine} from '../../contract/rules/medicines/toClinicMedicine';
import {api} from '../../src/features/cache/api';
import {addMedicine, editMedicine} from '../../src/features/api/medicines/medicineWrites';
import {useAllergenTest} from '../../src/features/api/medicines/useAllergenTest';
import {useMedicineSearch} from '../../src/features/api/medicines/useMedicineSearch';
import {writesChanged} from '../../src/features/outbox/outboxSlice';
import {rootReducer} from '../../src/app/store/rootReducer';

const knowledge = {
  ingredients: [{name: 'amoxicillin', synonyms: [], brands: [], classes: [], unit: 'mg'}],
  classes: [],
  combinations: [],
  crossReactions: [],
  words: {filler: [], salt: [], reaction: [], notMedicine: [], lookAlike: []},
};
const ALLERGIES = ['amoxicillin'];
const feverex = toClinicMedicine({id: 'feverex', name: 'Feverex', form: 'tablet'}, knowledge);

beforeEach(() => jest.useFakeTimers());

const openSearch = (query, changes) => {
  const replies = {
    '/medicines/changes': changes,
    '/medicines/knowledge': knowledge,
    '/medicines': {items: [feverex]},
  };
  const http = jest.fn(async ({path}) => ({data: await replies[path]}));
  // The lock runs nothing, so the device holds no saved list.
  const extraArgument = {
    http,
    device: {tabs: {withLock: async () => undefined}},
    member: {http, replies: {read: http}},
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: standard =>
      standard({thunk: {extraArgument}, serializableCheck: false}).concat(api.middleware),
  });
  const view = renderHook(
    text => ({...useMedicineSearch(text), allergenFor: useAllergenTest(ALLERGIES)}),
    {
      initialProps: query,
      wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
    },
  );
  const queue = write => act(() => store.dispatch(writesChanged([{...write, status: 'waiting'}])));
  return {...view, http, queue, names: () => view.result.current.medicines.map(({name}) => name)};
};

const LIST = {starter: [], brands: [], items: [feverex], version: 'a.1', hasMore: false};

test('a filled list is searched with no request', async () => {
  const {http, names, rerender} = openSearch('fev', LIST);
  await waitFor(() => expect(names()).toEqual(['Feverex']));
  http.mockClear();
  rerender('fevrex');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(names()).toEqual(['Feverex']);
  expect(http).not.toHaveBeenCalled();
});

test('the server answers a search while the list is still on its way', async () => {
  const {names} = openSearch('fev', new Promise(() => {}));
  await waitFor(() => expect(names()).toEqual(['Feverex']));
});

test('unsent changes show at once, and a medicine added offline is checked', async () => {
  const {names, queue, result} = openSearch('fev', LIST);
  await waitFor(() => expect(names()).toEqual(['Feverex']));
  queue(
    addMedicine({id: 'new', name: 'Fevmox', form: 'capsule', composition: 'Amoxycillin 250 mg'}),
  );
  expect(names()).toEqual(['Feverex', 'Fevmox']);
  expect(result.current.medicines.map(result.current.allergenFor)).toEqual([
    undefined,
    'amoxicillin',
  ]);
  queue(editMedicine({id: 'feverex', name: 'Feverex', changes: {isRetired: true}}));
  expect(names()).toEqual([]);
});
