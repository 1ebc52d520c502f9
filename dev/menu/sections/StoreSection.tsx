import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../../src/shared/components/Chip';
import { STORE_BEHAVIOURS } from '../../billing/fakeBilling';
import { OWNERSHIPS } from '../../billing/fakeStoreAccount';
import { ChipGroup, type DevSectionProps, OptionGroup } from '../DevSection';

export function StoreSection({ environment }: DevSectionProps): ReactElement {
  const { billing } = environment.standIns;
  const { ownership, behaviour, pendingPlan, restorableOwnership, cancelledAt } = useStore(
    billing.state,
  );

  return (
    <>
      <OptionGroup
        title="Store: owned plan"
        options={OWNERSHIPS}
        selected={ownership}
        onSelect={billing.setOwnership}
      />
      <OptionGroup
        title="Store: behaviour"
        options={STORE_BEHAVIOURS}
        selected={behaviour}
        onSelect={billing.setBehaviour}
      />
      <ChipGroup
        title="Store: events"
        footnote="A cancelled subscription expires when the clock passes the end of its period."
      >
        <Chip
          label="Approve pending purchase"
          isDisabled={pendingPlan === null}
          onPress={billing.approvePendingPurchase}
        />
        <Chip
          label="Cancel subscription"
          isSelected={cancelledAt !== null}
          onPress={billing.cancelSubscription}
        />
        <Chip
          label="Restore finds yearly"
          isSelected={restorableOwnership !== null}
          onPress={() =>
            billing.state.setState({ restorableOwnership: restorableOwnership ? null : 'yearly' })
          }
        />
      </ChipGroup>
    </>
  );
}
