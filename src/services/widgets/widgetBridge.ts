import type { WidgetSnapshot } from './widgetContract';
import type { WidgetContent } from './widgetContent';

/** The chosen habit ids of each Android widget, by widget id. iOS stores its own. */
export type WidgetSelections = Record<string, string[]>;

export interface WidgetUpdate {
  snapshot: WidgetSnapshot;
  /** Today's content with the pending check-ins added; null without entitlement. */
  content: WidgetContent | null;
  selections: WidgetSelections;
  /** How long `content` holds: the time until the next day starts. */
  validMilliseconds: number;
}

/** A directory with one file for each check-in that the app has not recorded yet. */
export interface CheckInInbox {
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  writeFile(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface WidgetBridge {
  inbox: CheckInInbox;
  /** Hands `update` to the platform, which redraws every placed widget. */
  publish(update: WidgetUpdate): Promise<void>;
}
