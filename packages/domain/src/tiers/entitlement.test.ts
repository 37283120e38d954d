import { describe, expect, it } from 'vitest';
import { type Entitlement, getQuotaResetTime, resolveEntitlement } from './entitlement';

const quotaResetsAt = Date.parse('2027-02-01T00:00Z');
const premiumUntil = Date.parse('2027-01-20T12:00Z');
const exhausted: Entitlement = {
  tier: 'free',
  premiumUntil: null,
  remainingCallCount: 0,
  quotaResetsAt,
};
const premium: Entitlement = {
  tier: 'premium',
  premiumUntil,
  remainingCallCount: null,
  quotaResetsAt,
};

describe('resolveEntitlement', () => {
  it('keeps the cached quota before quotaResetsAt', () => {
    expect(resolveEntitlement(exhausted, quotaResetsAt - 1)).toEqual(exhausted);
  });

  it.each([
    ['2027-02-01T00:00Z', '2027-03-01T00:00Z'],
    ['2027-04-15T09:00Z', '2027-05-01T00:00Z'],
  ])('restores the quota at %s, until %s', (now, expectedResetTime) => {
    expect(resolveEntitlement(exhausted, Date.parse(now))).toMatchObject({
      remainingCallCount: 10,
      quotaResetsAt: Date.parse(expectedResetTime),
    });
  });

  it('keeps Premium before premiumUntil', () => {
    expect(resolveEntitlement(premium, premiumUntil - 1)).toEqual(premium);
  });

  it('returns the free tier at premiumUntil', () => {
    expect(resolveEntitlement(premium, premiumUntil)).toMatchObject({
      tier: 'free',
      remainingCallCount: 10,
    });
  });

  it('keeps Premium unlimited in a new month', () => {
    const cached = { ...premium, premiumUntil: quotaResetsAt + 1 };

    expect(resolveEntitlement(cached, quotaResetsAt).remainingCallCount).toBeNull();
  });

  it('does not restore lapsed Premium when the clock moves backwards', () => {
    expect(resolveEntitlement({ ...exhausted, premiumUntil }, premiumUntil - 1).tier).toBe('free');
  });
});

describe('getQuotaResetTime', () => {
  it.each([
    ['2027-12-31T23:59Z', '2028-01-01T00:00Z'],
    ['2027-02-01T07:00+08:00', '2027-02-01T00:00Z'],
  ])('maps %s to %s', (now, expected) => {
    expect(getQuotaResetTime(Date.parse(now))).toBe(Date.parse(expected));
  });
});
