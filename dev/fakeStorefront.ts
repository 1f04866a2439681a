import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Storefront } from '../src/services/billing/billingService';

const RECEIPT_KEY = 'fake-storefront-receipt';

/** Charges nothing, and issues the receipts that the server's development purchase verifier accepts. */
export const fakeStorefront: Storefront = {
  async buyPlan(plan, period) {
    const receipt = `${plan}:${period}:${randomUUID()}`;
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    return receipt;
  },
  findLatestReceipt: () => AsyncStorage.getItem(RECEIPT_KEY),
};
