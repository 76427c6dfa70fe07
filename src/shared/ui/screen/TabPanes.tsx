import {memo, type ReactNode, useContext, useLayoutEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {createSignal} from '../../device/subscriptions';
import {KeepMounted} from '../KeepMounted';
import {usePainted} from '../usePainted';
import {ScreenShownContext} from './useIsScreenShown';

type PaneProps = {isHidden: boolean; children: ReactNode};

const FrozenWhileHidden = memo(
  ({children}: PaneProps) => children,
  (_before, {isHidden}) => isHidden,
);

/** Its content takes a hidden pane for a hidden screen: it opens no sheet and logs no view. */
const Pane = ({isHidden, children}: PaneProps) => {
  const isScreenShown = useContext(ScreenShownContext);
  const [isShown] = useState(() => createSignal(!isHidden && isScreenShown.get()));

  useLayoutEffect(() => {
    isShown.set(!isHidden && isScreenShown.get());
    return isScreenShown.subscribe(value => isShown.set(!isHidden && value));
  }, [isShown, isHidden, isScreenShown]);

  return (
    <KeepMounted isHidden={isHidden} style={styles.pane}>
      <ScreenShownContext value={isShown}>
        <FrozenWhileHidden isHidden={isHidden}>{children}</FrozenWhileHidden>
      </ScreenShownContext>
    </KeepMounted>
  );
};

type TabPanesProps<Tab> = {
  tab: Tab;
  /** The tab that people come back to, which stays mounted. */
  mainTab?: Tab;
  renderPane: (tab: Tab) => ReactNode;
};

/** Shows one tab's pane. The one that it replaces is unmounted only after the paint. */
export const TabPanes = <Tab extends string>({
  tab,
  mainTab = tab,
  renderPane,
}: TabPanesProps<Tab>) =>
  [...new Set([mainTab, usePainted(tab), tab])].sort().map(each => (
    <Pane key={each} isHidden={each !== tab}>
      {renderPane(each)}
    </Pane>
  ));

const styles = StyleSheet.create({pane: {flex: 1}});
