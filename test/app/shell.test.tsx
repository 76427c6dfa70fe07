import {screen, userEvent} from '@testing-library/react-native';
import Inbox from 'lucide-react-native/icons/inbox';

import {LazyRoleTabs} from '../../src/app/LazyRoleTabs';
import {Navigation} from '../../src/app/Navigation';
import {Button} from '../../src/shared/ui/Button';
import {ScrollScreen} from '../../src/shared/ui/screen/ScrollScreen';
import {renderInKit} from '../support/renderInKit';

const entry = (name, leadsTo) => ({
  name,
  path: name,
  titleKey: `common:tabs.${name}`,
  audience: [],
  tab: {icon: Inbox},
  load:
    async () =>
    ({navigation}) => (
      <ScrollScreen title={name}>
        <Button label="Go" onPress={() => navigation.navigate(leadsTo)} />
      </ScrollScreen>
    ),
});

const SIGNED_IN = {
  tabs: [entry('queue', 'detail'), entry('patients'), entry('orders')],
  stack: [entry('detail', 'patients')],
};
const LOCKED = {tabs: [], stack: [entry('locked')]};

const expectScreen = async name =>
  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

beforeAll(LazyRoleTabs.load);

test('unlocking returns a member to their place, and anyone else starts at the first tab', async () => {
  const memory = {};
  const as = memberId => (
    <Navigation
      key={memberId}
      plan={memberId ? SIGNED_IN : LOCKED}
      memberId={memberId}
      memory={memory}
    />
  );
  await renderInKit(as('meera'));

  await userEvent.press(await screen.findByRole('button', {name: 'Go'}));
  await expectScreen('detail');
  await userEvent.press(screen.getByRole('button', {name: 'Go'}));
  await expectScreen('patients');
  await userEvent.press(screen.getByRole('tab', {name: 'Orders'}));

  screen.rerender(as(undefined));
  await expectScreen('locked');
  screen.rerender(as('meera'));
  await expectScreen('orders');
  screen.rerender(as('imran'));
  await expectScreen('queue');
});
