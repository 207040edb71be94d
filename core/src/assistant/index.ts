export * from './quota.ts';
export * from './referrals.ts';
export * from './safety/find-referral.ts';
export * from './suggest-questions.ts';
