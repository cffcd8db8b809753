import { createDeviceBilling } from '@/lib/device/billing';
import { storeBillingModule } from '@/modules/store-billing';

jest.mock('@/modules/store-billing', () => ({
  storeBillingModule: {
    getOffers: jest.fn(),
    getPurchases: jest.fn(),
    getUnfinishedPurchases: jest.fn(),
    finishPurchase: jest.fn(),
    purchase: jest.fn(),
    syncPurchases: jest.fn(),
    addListener: jest.fn(),
  },
}));

const store = jest.mocked(storeBillingModule);
const billing = createDeviceBilling();

const monthlyOffer = {
  productId: 'pro_month',
  offerToken: 'month-offer',
  isBasePlan: true,
  price: '9,99 €',
  billingPeriod: 'P1M',
};
const yearlyOffer = {
  productId: 'pro_year',
  offerToken: 'year-offer',
  isBasePlan: true,
  price: '79,99 €',
  billingPeriod: 'P1Y',
};

function buildPurchase(overrides = {}) {
  return {
    productId: 'pro_month',
    token: 'month-token',
    state: 'purchased',
    purchaseTimeMs: 1,
    ...overrides,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  store.getOffers.mockResolvedValue([monthlyOffer, yearlyOffer]);
  store.getPurchases.mockResolvedValue([]);
  store.purchase.mockResolvedValue('purchased');
});

describe('getPlans', () => {
  test('lists the yearly plan first, with the store’s own price text', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'pro_year', price: '79,99 €', period: 'year' },
      { id: 'pro_month', price: '9,99 €', period: 'month' },
    ]);
  });

  test('shows the base plan’s price, not a discount’s', async () => {
    store.getOffers.mockResolvedValue([
      { ...monthlyOffer, isBasePlan: false, price: '1,00 €' },
      monthlyOffer,
    ]);

    expect(await billing.getPlans()).toEqual([{ id: 'pro_month', price: '9,99 €', period: 'month' }]);
  });

  test('leaves out a plan whose period the screen cannot name', async () => {
    store.getOffers.mockResolvedValue([{ ...monthlyOffer, billingPeriod: 'P3M' }]);

    expect(await billing.getPlans()).toEqual([]);
  });
});

describe('buy', () => {
  test('a first purchase passes the offer token and replaces nothing', async () => {
    await billing.buy('pro_year');

    expect(store.purchase.mock.calls).toStrictEqual([[{ productId: 'pro_year', offerToken: 'year-offer' }]]);
  });

  test('a change of plan replaces the current purchase, so that only one is billed', async () => {
    store.getPurchases.mockResolvedValue([buildPurchase()]);

    await billing.buy('pro_year');

    expect(store.purchase).toHaveBeenCalledWith(
      expect.objectContaining({ replacedProductId: 'pro_month', replacedToken: 'month-token' }),
    );
  });

  test.each(['purchased', 'pending', 'cancelled'])('passes on the result %s', async (result) => {
    store.purchase.mockResolvedValue(result);

    expect(await billing.buy('pro_year')).toBe(result);
  });

  test('a store error gives failed', async () => {
    store.purchase.mockRejectedValue(new Error('responseCode 3'));

    expect(await billing.buy('pro_year')).toBe('failed');
  });

  test('a product that the store does not know gives failed', async () => {
    store.getOffers.mockResolvedValue([]);

    expect(await billing.buy('pro_year')).toBe('failed');
  });

  test('nothing is bought when the existing purchases cannot be read', async () => {
    store.getPurchases.mockRejectedValue(new Error('responseCode 2'));

    expect(await billing.buy('pro_year')).toBe('failed');
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('a plan that the account already has is not bought again', async () => {
    store.getPurchases.mockResolvedValue([buildPurchase({ productId: 'pro_year' })]);

    expect(await billing.buy('pro_year')).toBe('purchased');
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test.each(['pending', 'suspended'])('no second plan is bought beside a %s one', async (state) => {
    store.getPurchases.mockResolvedValue([buildPurchase({ state })]);

    expect(await billing.buy('pro_year')).toBe(state);
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('already_owned gives purchased when a second query finds the purchase', async () => {
    store.purchase.mockResolvedValue('already_owned');
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([buildPurchase()]);

    expect(await billing.buy('pro_month')).toBe('purchased');
  });

  test('already_owned gives failed when a second query finds nothing', async () => {
    store.purchase.mockResolvedValue('already_owned');

    expect(await billing.buy('pro_month')).toBe('failed');
  });
});

describe('currentPlanId', () => {
  test.each(['pending', 'suspended', 'revoked', 'upgraded'])(
    'a %s purchase grants nothing',
    async (state) => {
      store.getPurchases.mockResolvedValue([buildPurchase({ state })]);

      expect(await billing.currentPlanId()).toBeUndefined();
    },
  );

  test('the newer of two active purchases is the plan', async () => {
    store.getPurchases.mockResolvedValue([
      buildPurchase({ productId: 'pro_month', purchaseTimeMs: 1 }),
      buildPurchase({ productId: 'pro_year', purchaseTimeMs: 2 }),
    ]);

    expect(await billing.currentPlanId()).toBe('pro_year');
  });

  test('an unverified entitlement rejects instead of reporting no plan', async () => {
    store.getPurchases.mockResolvedValue([buildPurchase({ state: 'unverified' })]);

    await expect(billing.currentPlanId()).rejects.toThrow('verification');
  });

  test('does not synchronise, which would ask for a sign-in', async () => {
    await billing.currentPlanId();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

test('restore reads the purchases after synchronising', async () => {
  store.syncPurchases.mockImplementation(async () => store.getPurchases.mockResolvedValue([buildPurchase()]));

  expect(await billing.restore()).toBe('pro_month');
});

test('finishPurchases skips pending and unverified purchases', async () => {
  const states = ['purchased', 'pending', 'unverified', 'revoked'];
  store.getUnfinishedPurchases.mockResolvedValue(
    states.map((state) => buildPurchase({ state, token: state })),
  );

  await billing.finishPurchases();

  expect(store.finishPurchase.mock.calls).toEqual([['purchased'], ['revoked']]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  store.addListener.mockReturnValue({ remove });

  billing.subscribeToPurchases(() => {})();

  expect(remove).toHaveBeenCalled();
});
