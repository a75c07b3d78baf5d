import type * as Native from './browser-back';

/**
 * The browser's history holds at least one entry for each open screen or sheet. An entry carries only its depth: the
 * address never changes, so nothing about a person reaches the history, a bookmark or a server's log.
 */
const steps: (() => void)[] = [];

const shownDepth = (): number => history.state?.depth ?? 0;
let depth = shownDepth();

/** Entries of closed screens are used again. Going back over them now would cancel a navigation under way. */
function fillHistory() {
  while (depth < steps.length) history.pushState({ depth: ++depth }, '');
}

window.addEventListener('popstate', () => {
  const wentBack = shownDepth() < depth;
  depth = shownDepth();
  if (!wentBack) return;
  const goBack = steps.at(-1);
  if (goBack) goBack();
  else history.go(-depth - 1);
  // A screen that stayed open needs its entry again.
  setTimeout(fillHistory);
});

export const addBackStep: typeof Native.addBackStep = (goBack) => {
  steps.push(goBack);
  fillHistory();
  return () => void steps.splice(steps.indexOf(goBack), 1);
};
