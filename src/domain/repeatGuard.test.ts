import { RepeatGuard } from './repeatGuard';

test('a text is ignored for 3 s after the camera resumes, however long its sheet was open', () => {
  const guard = new RepeatGuard();
  guard.hold(['a'], 0);
  guard.resume(60_000);
  expect([guard.ignores(['a'], 62_999), guard.ignores(['a', 'b'], 62_999), guard.ignores(['a'], 63_000)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('a link that opened by itself is ignored until it has been out of view for 3 s', () => {
  const guard = new RepeatGuard();
  guard.hold(['a'], 0, true);
  expect([2000, 4000, 6000, 9000].map(now => guard.ignores(['a'], now))).toEqual([true, true, true, false]);
});
