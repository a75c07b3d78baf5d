import type * as Native from './browser-back';

/**
 * The browser's history holds one entry for each open screen or sheet. An entry carries only its depth: the address
 * never changes, so nothing about a person reaches the history, a bookmark or a server's log.
 */
const steps: (() => void)[] = [];
let isTraveling = false;
let timer: ReturnType<typeof setTimeout> | undefined;

const shownDepth = (): number => history.state?.depth ?? 0;

function matchHistory() {
  if (isTraveling) return;
  const shown = shownDepth();
  for (let depth = shown + 1; depth <= steps.length; depth++) history.pushState({ depth }, '');
  if (shown <= steps.length) return;
  isTraveling = true;
  history.go(steps.length - shown);
}

/** Later, so that a sheet which closes as a screen opens changes nothing. */
function matchHistorySoon() {
  clearTimeout(timer);
  timer = setTimeout(matchHistory);
}

window.addEventListener('popstate', () => {
  if (!isTraveling && shownDepth() < steps.length) steps.at(-1)?.();
  isTraveling = false;
  matchHistorySoon();
});

export const addBackStep: typeof Native.addBackStep = (goBack) => {
  steps.push(goBack);
  matchHistorySoon();
  return () => {
    steps.splice(steps.indexOf(goBack), 1);
    matchHistorySoon();
  };
};
