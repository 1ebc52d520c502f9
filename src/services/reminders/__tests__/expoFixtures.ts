import { toDayIndex } from '../../../domain/calendar';

const day = toDayIndex('2027-01-14');

export const NOTIFICATION = {
  id: '2027-01-14T15:30_reminder',
  instant: Date.parse('2027-01-14T15:30Z'),
  wallTime: { day, minuteOfDay: 15 * 60 + 30 },
  title: 'Water',
  body: "Today's goal: 8 glasses.",
  habitId: 'water',
  checkIn: { day, goalType: 'count' },
};

export const LABELS = {
  channelName: 'Habit reminders',
  checkInTitles: { once: 'Done', count: '+1', minutes: '+5 min' },
};

export function createNotificationsMock() {
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}
