import { getPlanAction } from './getPlanAction';

test.each([
  [{ plan: 'free' }, 'free', 'none'],
  [{ plan: 'free' }, 'pro', 'upgrade'],
  [{ plan: 'elite' }, 'pro', 'downgrade'],
  [{ plan: 'pro' }, 'pro', 'manageCurrent'],
  [{ plan: 'pro' }, 'free', 'cancel'],
  [{ plan: 'pro', isPlanCanceled: true }, 'pro', 'resume'],
  [{ plan: 'pro', isPlanCanceled: true }, 'free', 'manageCurrent'],
])('with %j, choosing %s means %s', (subscription, selectedPlan, expectedAction) => {
  expect(getPlanAction(subscription, selectedPlan)).toBe(expectedAction);
});
