import type * as Native from './calendar';

export const hasDeviceCalendar: typeof Native.hasDeviceCalendar = false;

export const replaceDoseEvents: typeof Native.replaceDoseEvents = async () => undefined;

export const removeDoseEvents: typeof Native.removeDoseEvents = async () => {};
