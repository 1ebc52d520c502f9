import type { SliceCreator } from '../types';

export interface EntitlementSlice {
  isEntitled: boolean;
}

export const createEntitlementSlice: SliceCreator<EntitlementSlice> = ({ entitlement }, set) => {
  entitlement.state.subscribe(({ isEntitled }) => set({ isEntitled }));
  return { isEntitled: entitlement.state.getState().isEntitled };
};
