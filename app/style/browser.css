:root {
  color-scheme: light dark;
}

:focus-visible {
  outline: 3px solid var(--color-focus, var(--color-accent)) !important;
  outline-offset: var(--focus-offset, 2px);
}

/* A ring drawn outside a tab or an edge-to-edge scroll area would be clipped. */
[role='tab'],
[role='region'] {
  --focus-offset: -3px;
}

[role='region'] > * {
  --focus-offset: 2px;
}

/* The tab bar is dark in both themes. */
nav {
  --color-focus: white;
}

/* Otherwise a scroll area takes a sideways swipe for itself, and the tools do not turn. */
[role='region'] {
  touch-action: pan-y pinch-zoom;
}
