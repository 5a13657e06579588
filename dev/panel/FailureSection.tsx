import type { ReactNode } from 'react';
import { OWNED_ENTITLEMENT } from '../fakes/fakeBilling';
import { CommandRow, mapCommands, PanelSection, type PanelProps } from './PanelControls';

export const FailureSection = ({ session: { fakes }, runCommand }: PanelProps): ReactNode => {
  const { billing, storage } = fakes;
  const failingOperation = (['read', 'write'] as const).find(
    (operation) => storage.failures[operation],
  );
  return (
    <PanelSection title="Billing and storage">
      <CommandRow
        caption="Purchase result"
        runCommand={runCommand}
        selectedLabel={billing.outcome}
        commands={mapCommands(
          ['success', 'cancelled', 'offline', 'refused', 'pending'],
          (outcome) => Object.assign(billing, { outcome }),
        )}
      />
      <CommandRow
        caption="Store event"
        runCommand={runCommand}
        commands={{
          approve: () => billing.publishEntitlement(OWNED_ENTITLEMENT),
          refund: () => billing.publishEntitlement({ status: 'notOwned' }),
        }}
      />
      <CommandRow
        caption="Storage failure (a read fails at the next restart)"
        runCommand={runCommand}
        selectedLabel={failingOperation ?? 'none'}
        commands={mapCommands(['none', 'read', 'write'], (operation) =>
          Object.assign(storage.failures, {
            read: operation === 'read',
            write: operation === 'write',
          }),
        )}
      />
    </PanelSection>
  );
};
