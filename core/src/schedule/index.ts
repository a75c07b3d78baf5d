export { buildSchedule } from './build-schedule';
export * from './calendar';
export * from './contract';
export { minutesAfter } from './day';
export { describeMinutes } from './gaps';
