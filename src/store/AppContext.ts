import { isEqual } from 'es-toolkit';
import { type Context, createContext, use, useRef } from 'react';
import { useStore } from 'zustand';

import type { HabitSummary } from '../domain/summary';
import type { Services } from '../services/services';
import type { AppState, AppStore } from './types';

export interface AppContextValue {
  services: Services;
  store: AppStore;
}

export const AppContext: Context<AppContextValue | null> = createContext<AppContextValue | null>(
  null,
);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (context === null) throw new Error('The store hooks need an AppContext above them');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Re-renders when the selected value changes. `selector` must not build a new object. */
export function useAppStore<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppContext().store, selector);
}

/** Selects a small value that `selector` builds, and re-renders only when its contents change. */
export function useDerivedState<Derived>(selector: (state: AppState) => Derived): Derived {
  const previous = useRef<Derived>(undefined);
  return useAppStore((state) => {
    const derived = selector(state);
    if (!isEqual(previous.current, derived)) previous.current = derived;
    return previous.current as Derived;
  });
}

/** Returns undefined once the habit is deleted. */
export function useHabitSummary(habitId: string): HabitSummary | undefined {
  return useAppStore((state) => state.summariesById.get(habitId));
}
