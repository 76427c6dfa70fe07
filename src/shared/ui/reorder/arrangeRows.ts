export const totalOf = (heights: number[]) => heights.reduce((sum, height) => sum + height, 0);

/** For a row dragged to `top`: its new index, and how far each row shifts. */
export const arrangeRows = (heights: number[], from: number, top: number) => {
  const others = heights.filter((_height, index) => index !== from);
  const gap = heights[from] ?? 0;
  let to = 0;
  let gapTop = 0;
  for (const height of others) {
    if (top < gapTop + height / 2) {
      break;
    }
    gapTop += height;
    to++;
  }

  const shiftOf = (index: number, isDragging: boolean) => {
    if (index === from) {
      const draggedTop = Math.min(Math.max(top, 0), totalOf(others));
      return (isDragging ? draggedTop : gapTop) - totalOf(heights.slice(0, from));
    }
    const isPassed = index >= Math.min(from, to) && index <= Math.max(from, to);
    return isPassed ? Math.sign(from - to) * gap : 0;
  };

  return {to, shiftOf, hasRoomAbove: top > 0, hasRoomBelow: top < totalOf(others)};
};
