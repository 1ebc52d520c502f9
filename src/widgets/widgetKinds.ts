/** The Android widgets, as `plugins/androidWidgets.js` declares them. */
export const WIDGET_NAMES = ['HabitWidget', 'HabitListWidget', 'RingWidget'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export const MAX_LIST_HABIT_COUNT = 4;

/** The `clickAction` of a check-in button, whose `clickActionData` is a `WidgetTap`. */
export const CHECK_IN_ACTION = 'CHECK_IN';

/** The file name, without extension, of the icon font that prebuild copies to Android's assets. */
export const ICON_FONT_FAMILY = 'MaterialCommunityIcons';
