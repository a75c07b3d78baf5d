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

/* The picker takes its size as a number, which would not follow the browser's text size, and its arrow takes no padding. */
select {
  margin-right: 10px !important;
  font-size: 1.0625rem !important;
}

/* The same type as react-native-web gives its text. */
select,
input {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif !important;
}
