import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { handleScan } from '../../functions/src/scan/handle-scan';
import { createTestUser } from '../support/test-user';
import { createBlankJpeg, HOUR_MS, readCounter, scanJpeg, seedCounter } from './scan-support';

jest.mock('firebase-functions/logger');

let user;
let jpeg;

beforeEach(async () => {
  user = await createTestUser();
  jpeg = await createBlankJpeg();
});

/** Runs the callable's handler in this process, against the Firestore emulator. */
function scanWithRecognizer(recognize) {
  return handleScan(user.uid, { image: jpeg.toString('base64'), location: 'fridge' }, recognize);
}

describe('the daily limit', () => {
  it('counts a scan', async () => {
    await scanJpeg(user, jpeg);
    expect(await readCounter(user)).toMatchObject({ count: 1 });
  });

  it('refuses the eleventh scan', async () => {
    await seedCounter(user, 10);
    expect(await scanJpeg(user, jpeg)).toEqual({ status: 'limit' });
  });

  it('runs no analysis for a refused scan', async () => {
    const recognize = jest.fn();
    await seedCounter(user, 10);
    await scanWithRecognizer(recognize);
    expect(recognize).not.toHaveBeenCalled();
  });

  // The Functions emulator would start, and keep, one process with its own models for each request.
  it('accepts exactly ten of twenty concurrent scans', async () => {
    const responses = await Promise.all(
      times(20, () => scanWithRecognizer(async () => ({ detections: [] }))),
    );
    expect(countBy(responses, 'status')).toEqual({ ok: 10, limit: 10 });
    expect(await readCounter(user)).toMatchObject({ count: 10 });
  });
});

describe('the reset time', () => {
  it("is midnight in the request's time zone", async () => {
    await scanJpeg(user, jpeg, { timeZone: 'Asia/Kolkata' });
    const { resetsAt } = await readCounter(user);
    expect(resetsAt.toDate().toISOString()).toMatch(/T18:30:00.000Z$/);
  });

  it('does not arrive early through another time zone', async () => {
    await seedCounter(user, 10);
    expect(await scanJpeg(user, jpeg, { timeZone: 'Pacific/Kiritimati' })).toEqual({ status: 'limit' });
  });

  it('restarts the count once it has passed', async () => {
    await seedCounter(user, 10, Date.now() - HOUR_MS);
    await scanJpeg(user, jpeg);
    expect(await readCounter(user)).toMatchObject({ count: 1 });
  });
});

describe('a retry with the same scanId', () => {
  it('is free twice', async () => {
    await seedCounter(user, 9);
    const statuses = [];
    for (let attempt = 0; attempt < 4; attempt += 1) {
      statuses.push((await scanJpeg(user, jpeg, { scanId: 'scan-1' })).status);
    }
    expect(statuses).toEqual(['ok', 'ok', 'ok', 'limit']);
  });

  it('is charged when the photo differs', async () => {
    await scanJpeg(user, jpeg, { scanId: 'scan-1' });
    await scanJpeg(user, await createBlankJpeg(24, 24), { scanId: 'scan-1' });
    expect(await readCounter(user)).toMatchObject({ count: 2 });
  });
});

describe('a failure on the server', () => {
  it('returns unreadable for malformed output', async () => {
    expect(await scanWithRecognizer(async () => 'malformed')).toEqual({ status: 'unreadable' });
  });

  it('refunds an unreadable scan', async () => {
    await scanWithRecognizer(async () => 'malformed');
    expect(await readCounter(user)).toMatchObject({ count: 0 });
  });

  it('refunds a scan whose recognition throws', async () => {
    await expect(scanWithRecognizer(() => Promise.reject(new Error('Out of memory')))).rejects.toThrow(
      'Out of memory',
    );
    expect(await readCounter(user)).toMatchObject({ count: 0 });
  });
});
