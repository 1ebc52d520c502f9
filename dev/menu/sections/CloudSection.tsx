import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../../src/shared/components/Chip';
import { ChipGroup, type DevSectionProps, OptionGroup } from '../DevSection';

const SIGNED_OUT = 'signed out';
const ACCOUNT_OPTIONS = ['first', 'second', SIGNED_OUT];

export function CloudSection({ environment }: DevSectionProps): ReactElement {
  const { cloudIdentity, network } = environment.standIns;
  const { accountName, isAuthorized, isDeclining } = useStore(cloudIdentity.state);
  const { isOnline } = useStore(network.state);
  const syncStatus = useStore(environment.store, (state) => state.describeSyncStatus());

  return (
    <>
      <OptionGroup
        title="Cloud account"
        footnote="Devices and browser profiles on the same test login sync with each other."
        options={ACCOUNT_OPTIONS}
        selected={accountName ?? SIGNED_OUT}
        onSelect={(option) =>
          cloudIdentity.state.setState({ accountName: option === SIGNED_OUT ? null : option })
        }
      />
      <ChipGroup title="Account chooser" footnote="The opt-in applies to a device's first link.">
        <Chip
          label="needs opt-in"
          isSelected={!isAuthorized}
          onPress={() => cloudIdentity.state.setState({ isAuthorized: !isAuthorized })}
        />
        <Chip
          label="user declines"
          isSelected={isDeclining}
          onPress={() => cloudIdentity.state.setState({ isDeclining: !isDeclining })}
        />
      </ChipGroup>
      <OptionGroup
        title="Network"
        footnote={syncStatus}
        options={['online', 'offline']}
        selected={isOnline ? 'online' : 'offline'}
        onSelect={(option) => network.setOnline(option === 'online')}
      />
    </>
  );
}
