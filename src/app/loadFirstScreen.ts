import type {Member} from '../../contract/schemas/accounts';
import {LazyRoleTabs} from './LazyRoleTabs';
import {loadScreen} from './LazyScreen';
import {planScreens} from './planScreens';

/** The tabs and the first of them, so that they render in one pass. A screen reports its own failure. */
export const loadFirstScreen = async (member: Member) => {
  const [first] = planScreens(member).tabs;
  await Promise.all([LazyRoleTabs.load(), first && loadScreen(first).catch(() => {})]);
};
