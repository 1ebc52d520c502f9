export type Unsubscribe = () => void;

export type PlatformName = 'ios' | 'android';

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Returns an IANA zone name, such as `Europe/London`. */
  getTimeZone(): string;
}

/** `inactive` is the iOS app switcher, or a system dialog over the app. */
export type LifecycleStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): LifecycleStatus;
  subscribe(listener: (status: LifecycleStatus) => void): Unsubscribe;
}

export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Receives failures of background work, which no caller awaits. */
export type ReportError = (error: unknown) => void;

export function subscribeToForeground(lifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  return lifecycle.subscribe((status) => {
    if (status === 'active') listener();
  });
}
