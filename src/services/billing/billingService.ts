import { readData, type ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import type { Entitlement, Schemas } from '../api/types';

export interface BillingService {
  getPlans(): Promise<Schemas['PlanCatalogue']>;
  /** Starts the account's free trial if it still has one, and otherwise buys the plan. */
  purchasePlan(plan: Schemas['PaidPlan'], period: Schemas['BillingPeriod']): Promise<Entitlement>;
  restorePurchases(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

/** Takes payments. Its receipts grant a plan only when the server's purchase verifier accepts them. */
export interface Storefront {
  buyPlan(plan: Schemas['PaidPlan'], period: Schemas['BillingPeriod']): Promise<string>;
  findLatestReceipt(): Promise<string | null>;
}

/** Without a `storefront`, trials and plans that staff assign work, and purchases are unavailable. */
export function createBillingService(api: ApiClient, storefront?: Storefront): BillingService {
  function getEntitlement(): Promise<Entitlement> {
    return readData(api.GET('/entitlement'));
  }

  function submitReceipt(receipt: string): Promise<Entitlement> {
    return readData(api.POST('/purchases', { body: { receipt } }));
  }

  return {
    getEntitlement,

    async getPlans() {
      const catalogue = await readData(api.GET('/plans'));
      return { ...catalogue, isPurchaseAvailable: catalogue.isPurchaseAvailable && storefront !== undefined };
    },

    async purchasePlan(plan, period) {
      const { isTrialAvailable } = await getEntitlement();
      if (isTrialAvailable) return readData(api.POST('/trial', { body: { plan, period } }));
      if (!storefront) throw new ApiError('purchasesUnavailable', 'This build has no storefront');
      return submitReceipt(await storefront.buyPlan(plan, period));
    },

    async restorePurchases() {
      const receipt = await storefront?.findLatestReceipt();
      return receipt ? submitReceipt(receipt) : getEntitlement();
    },
  };
}
