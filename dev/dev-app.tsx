import { App } from '@pilas/app/App';
import type { AppServices } from '@pilas/app/src/services/types';
import type { FakeBilling } from '../test/fakes/fake-billing.ts';
import { BillingControl } from './billing/billing-control.tsx';

interface Props {
  services: AppServices & { billing: FakeBilling };
  hasBillingControl: boolean;
}

export function DevApp({ services, hasBillingControl }: Props) {
  return (
    <>
      <App services={services} />
      {hasBillingControl && <BillingControl billing={services.billing} />}
    </>
  );
}
