type Side = 'marginTop' | 'marginLeft';
type Margin = {element: HTMLElement; side: Side; pixels: number};

const hasFlexGap = () => {
  const probe = document.createElement('div');
  probe.style.cssText = 'position: absolute; display: flex; flex-direction: column; row-gap: 1px';
  probe.append(document.createElement('div'), document.createElement('div'));
  document.body.append(probe);
  const isSpaced = probe.scrollHeight > 0;
  probe.remove();
  return isSpaced;
};

const marginsFor = (box: HTMLElement): Margin[] => {
  const {rowGap, columnGap, flexDirection, flexWrap} = getComputedStyle(box);
  const gaps = {marginTop: parseFloat(rowGap) || 0, marginLeft: parseFloat(columnGap) || 0};
  if (!gaps.marginTop && !gaps.marginLeft) {
    return [];
  }
  const items = ([...box.children] as HTMLElement[]).filter(
    item => getComputedStyle(item).position !== 'absolute',
  );
  if (flexWrap === 'nowrap') {
    const side = flexDirection === 'row' ? 'marginLeft' : 'marginTop';
    return items.slice(1).map(element => ({element, side, pixels: gaps[side]}));
  }
  // Any item may start a line, so each gets the gap and the box takes one back.
  return (['marginTop', 'marginLeft'] as const).flatMap(side => [
    {element: box, side, pixels: -gaps[side]},
    ...items.map(element => ({element, side, pixels: gaps[side]})),
  ]);
};

/** Returns a function that undoes it. */
const addMargin = ({element, side, pixels}: Margin) => {
  const {style} = element;
  const own = style[side];
  const total = `${(parseFloat(getComputedStyle(element)[side]) || 0) + pixels}px`;
  style[side] = total;
  return () => {
    if (style[side] === total) {
      style[side] = own;
    }
  };
};

/** Chrome before 84 and Safari before 14.1 ignore `gap` in a flex box. There, margins stand in. */
export const fillFlexGaps = (root: HTMLElement) => {
  if (hasFlexGap()) {
    return;
  }
  let undos: (() => void)[] = [];
  const observer = new MutationObserver(() => {
    undos.reverse().forEach(undo => undo());
    undos = [...root.querySelectorAll<HTMLElement>('div, button')]
      .flatMap(marginsFor)
      .map(addMargin);
    observer.takeRecords();
  });
  observer.observe(root, {subtree: true, childList: true, attributeFilter: ['class', 'style']});
};
