import {
  GRANDFATHERED_GRANT,
  isOlderVersion,
  NO_GRANT,
  selectBestGrant,
  type Grant,
} from '../purchase';

const NOW = 1000;
const LIFETIME: Grant = { status: 'lifetime', productId: 'lifetime', expiresAt: null };

function buildSubscription(expiresAt: number): Grant {
  return { status: 'pro', productId: 'monthly', expiresAt };
}

describe('selectBestGrant', () => {
  it.each([
    ['lifetime to grandfathered', LIFETIME, GRANDFATHERED_GRANT],
    ['grandfathered to a subscription', GRANDFATHERED_GRANT, buildSubscription(NOW + 1)],
    ['the subscription that ends later', buildSubscription(NOW + 2), buildSubscription(NOW + 1)],
    ['a subscription to no grant', buildSubscription(NOW + 1), NO_GRANT],
    [
      'a subscription to a sandbox lifetime that ends sooner',
      buildSubscription(NOW + 2),
      { ...LIFETIME, expiresAt: NOW + 1 },
    ],
  ])('prefers %s, in either order', (_description, expected, other) => {
    expect(selectBestGrant([expected, other], NOW)).toBe(expected);
    expect(selectBestGrant([other, expected], NOW)).toBe(expected);
  });

  it('ends a subscription at the instant of its expiry', () => {
    expect(selectBestGrant([buildSubscription(NOW)], NOW)).toBe(NO_GRANT);
  });
});

describe('isOlderVersion', () => {
  const stored = { periodStartedAt: 10, issuedAt: 20 };

  it('holds for an earlier billing period, however recently it was signed', () => {
    expect(isOlderVersion({ periodStartedAt: 9, issuedAt: 30 }, stored)).toBe(true);
  });

  it('holds for an earlier statement about the same period', () => {
    expect(isOlderVersion({ ...stored, issuedAt: 19 }, stored)).toBe(true);
  });

  it('does not hold for the same version', () => {
    expect(isOlderVersion(stored, stored)).toBe(false);
  });
});
