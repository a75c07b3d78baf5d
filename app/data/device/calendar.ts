import { DOSE_EVENT_MINUTES, type DoseEvent } from '@medq/core';
import { addMinutes, parseISO } from 'date-fns';
// The package's main entry keeps these functions' types, but they throw there.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { DeviceProblem } from './file-rules';
import { fixedColors } from '@/style/tokens';

export interface CalendarOwner {
  id: string;
  name: string;
}

export const hasDeviceCalendar: boolean = true;

const ACCOUNT = 'Medication Question';

/** It finds a person's calendar again after a rename or a sign-out, and tells namesakes apart. */
const markOf = (ownerId: string) => ` #${ownerId.slice(0, 8)}`;

const calendarsOf = async (ownerIds: readonly string[]) =>
  (await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT)).filter(({ title }) =>
    ownerIds.some((id) => title?.endsWith(markOf(id))),
  );

/** Google and Exchange accounts refuse new calendars, and iOS hides local ones while iCloud is on. */
async function iosSource(): Promise<Calendar.Source> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const sources = calendars.map(({ source }) => source);
  const source =
    sources.find(({ name }) => name === 'iCloud') ??
    sources.find(({ type }) => type === Calendar.SourceType.LOCAL);
  if (!source) throw new DeviceProblem('This phone has no account that a calendar can be added to.');
  return source;
}

async function createCalendar(owner: CalendarOwner): Promise<string> {
  const title = `Medicines: ${owner.name}${markOf(owner.id)}`;
  const place =
    Platform.OS === 'ios'
      ? { sourceId: (await iosSource()).id }
      : {
          name: title,
          source: { isLocalAccount: true, name: ACCOUNT, type: Calendar.SourceType.LOCAL },
          ownerAccount: ACCOUNT,
          accessLevel: Calendar.CalendarAccessLevel.OWNER,
          isVisible: true,
          isSynced: true,
        };
  return Calendar.createCalendarAsync({
    title,
    color: fixedColors.lime,
    entityType: Calendar.EntityTypes.EVENT,
    ...place,
  });
}

function createEvent(calendarId: string, { title, notes, firstDate, time, every, unit, count }: DoseEvent) {
  const startDate = parseISO(`${firstDate}T${time}`);
  const frequency = unit === 'day' ? Calendar.Frequency.DAILY : Calendar.Frequency.MONTHLY;
  return Calendar.createEventAsync(calendarId, {
    title,
    notes,
    startDate,
    endDate: addMinutes(startDate, DOSE_EVENT_MINUTES),
    recurrenceRule: { frequency, interval: every, ...(count !== undefined && { occurrence: count }) },
    alarms: [{ relativeOffset: 0, method: Calendar.AlarmMethod.ALERT }],
  });
}

async function fillNewCalendar(owner: CalendarOwner, events: readonly DoseEvent[]): Promise<string[]> {
  const calendarId = await createCalendar(owner);
  const eventIds: string[] = [];
  try {
    for (const event of events) eventIds.push(await createEvent(calendarId, event));
    return eventIds;
  } catch (error) {
    // Half a schedule would look like a whole one.
    await Calendar.deleteCalendarAsync(calendarId);
    throw error;
  }
}

/**
 * Makes these the only events of the person's own calendar, and answers with their ids, or with nothing if access is
 * denied. The earlier events go only once the new ones are in.
 */
export async function replaceDoseEvents(
  owner: CalendarOwner,
  events: readonly DoseEvent[],
): Promise<string[] | undefined> {
  if (!(await Calendar.requestCalendarPermissionsAsync()).granted) return undefined;
  const earlier = await calendarsOf([owner.id]);
  const eventIds = events.length > 0 ? await fillNewCalendar(owner, events) : [];
  for (const { id } of earlier) await Calendar.deleteCalendarAsync(id);
  return eventIds;
}

/** Ends the alerts of people who were deleted. It never asks for access, and never rejects. */
export async function removeDoseEvents(ownerIds: readonly string[]): Promise<void> {
  try {
    if (ownerIds.length === 0 || !(await Calendar.getCalendarPermissionsAsync()).granted) return;
    for (const { id } of await calendarsOf(ownerIds)) await Calendar.deleteCalendarAsync(id);
  } catch {
    // The deletion itself must not fail for this. Its confirmation says to look for events that remain.
  }
}
