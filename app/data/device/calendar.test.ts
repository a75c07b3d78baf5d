import type { DoseEvent } from '@medq/core';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { removeDoseEvents, replaceDoseEvents } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  createCalendarAsync: jest.fn(),
  deleteCalendarAsync: jest.fn(),
  createEventAsync: jest.fn(),
}));

const ROSE = { id: 'aaaaaaaa-1', name: 'Rose' };
const DOSE: DoseEvent = {
  key: 'a',
  title: 'Rose: cephalexin',
  notes: '',
  firstDate: '2027-03-12',
  time: '08:00',
  every: 1,
  unit: 'day',
};
const api = jest.mocked(Calendar);
let calendars: (Partial<Calendar.Calendar> & { events: Partial<Calendar.Event>[] })[];
const titles = () => calendars.flatMap(({ events }) => events.map(({ title }) => title));
const allow = (granted: boolean) => {
  api.requestCalendarPermissionsAsync.mockResolvedValue({ granted } as never);
  api.getCalendarPermissionsAsync.mockResolvedValue({ granted } as never);
};

beforeEach(() => {
  let ids = 0;
  calendars = [
    { id: 'own', title: 'Home', source: { id: 'cloud', name: 'iCloud', type: 'caldav' }, events: [] },
  ];
  allow(true);
  api.getCalendarsAsync.mockImplementation(async () => calendars as unknown as Calendar.Calendar[]);
  api.createCalendarAsync.mockImplementation(async (details) => {
    calendars = [...calendars, { source: calendars[0]!.source, ...details, id: String(++ids), events: [] }];
    return String(ids);
  });
  api.deleteCalendarAsync.mockImplementation(
    async (gone) => void (calendars = calendars.filter(({ id }) => id !== gone)),
  );
  api.createEventAsync.mockImplementation(async (calendarId, event = {}) => {
    calendars.find(({ id }) => id === calendarId)!.events.push(event);
    return String(++ids);
  });
});
afterEach(() => jest.restoreAllMocks());

describe('replaceDoseEvents', () => {
  it.each([
    ['ios', { sourceId: 'cloud' }],
    ['android', { source: { isLocalAccount: true }, isVisible: true }],
  ] as const)(
    'acceptance 11: writes recurring events with alerts at the slot times, on %s',
    async (system, place) => {
      jest.replaceProperty(Platform, 'OS', system);
      expect(
        await replaceDoseEvents(ROSE, [DOSE, { ...DOSE, time: '20:00', every: 7, count: 4 }]),
      ).toHaveLength(2);
      expect(calendars[1]).toMatchObject({
        ...place,
        events: [
          {
            startDate: new Date(2027, 2, 12, 8),
            recurrenceRule: { frequency: 'daily', interval: 1 },
            alarms: [{ relativeOffset: 0 }],
          },
          {
            startDate: new Date(2027, 2, 12, 20),
            recurrenceRule: { frequency: 'daily', interval: 7, occurrence: 4 },
          },
        ],
      });
    },
  );

  it('replaces this person’s events after a rename too, and leaves a namesake’s', async () => {
    await replaceDoseEvents(ROSE, [DOSE]);
    await replaceDoseEvents({ ...ROSE, id: 'bbbbbbbb-2' }, [{ ...DOSE, title: 'namesake' }]);
    await replaceDoseEvents({ ...ROSE, name: 'Rosie' }, [{ ...DOSE, title: 'new' }]);
    expect(titles()).toEqual(['namesake', 'new']);
    await replaceDoseEvents(ROSE, []);
    expect(titles()).toEqual(['namesake']);
  });

  it('keeps the earlier events, and no half of the new ones, when a write fails', async () => {
    await replaceDoseEvents(ROSE, [DOSE]);
    api.createEventAsync.mockResolvedValueOnce('first').mockRejectedValueOnce(new Error('full'));
    await expect(replaceDoseEvents(ROSE, [DOSE, DOSE])).rejects.toThrow('full');
    expect([calendars.length, titles()]).toEqual([2, [DOSE.title]]);
  });

  it('writes nothing when access is denied', async () => {
    allow(false);
    expect(await replaceDoseEvents(ROSE, [DOSE])).toBeUndefined();
    expect(calendars).toHaveLength(1);
  });
});

describe('removeDoseEvents', () => {
  it('removes only these people’s calendars', async () => {
    await replaceDoseEvents(ROSE, [DOSE]);
    await replaceDoseEvents({ id: 'bbbbbbbb-2', name: 'Leo' }, [{ ...DOSE, title: 'Leo’s' }]);
    await removeDoseEvents([ROSE.id]);
    expect([calendars.length, titles()]).toEqual([2, ['Leo’s']]);
  });

  it('does not ask for access that was never given', async () => {
    allow(false);
    api.requestCalendarPermissionsAsync.mockClear();
    await removeDoseEvents([ROSE.id]);
    expect(api.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });
});
