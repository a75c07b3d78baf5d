export { parseAmount, type ParsedAmount } from './amount';
export * from './contract';
export * from './daily-amounts';
export { directionsOf, foodRuleOf, routeOf } from './medication-directions';
export { MAX_DIRECTIONS_LENGTH, readDirections } from './read';
export { describeDirections } from './say';
export { MILLILITERS_IN } from './units';
