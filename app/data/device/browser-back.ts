/** A phone's own back button and swipe already reach the navigator and the sheets. */
export const addBackStep: (goBack: () => void) => () => void = () => () => {};
