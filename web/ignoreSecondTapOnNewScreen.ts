/**
 * A screen opens between the two halves of a double tap. The second would press whatever is now
 * under the finger, such as the next patient's Finish.
 */
export const ignoreSecondTapOnNewScreen = () => {
  let lastScene: Element | null = null;
  document.addEventListener(
    'click',
    event => {
      const scene = event.target instanceof Element ? event.target.closest('.scene') : null;
      if (event.detail === 2 && scene && scene !== lastScene) {
        event.stopPropagation();
      }
      lastScene = scene;
    },
    {capture: true},
  );
};
