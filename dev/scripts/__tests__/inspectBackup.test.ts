import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listDates } from '../../../test/support/builders';

const directory = mkdtempSync(join(tmpdir(), 'inspect-backup-'));

function runInspectBackup(content, ...options) {
  const path = join(directory, 'input');
  writeFileSync(path, content);
  return spawnSync('npm', ['run', '-s', 'inspect-backup', '--', path, ...options], {
    encoding: 'utf8',
  });
}

afterAll(() => rmSync(directory, { recursive: true }));

test('it prints what the app would show at the given time', () => {
  const missedThursday = '2027-01-07';
  const dates = listDates('2026-12-10', '2027-01-13').filter((date) => date !== missedThursday);
  const table = [
    'date,habit,value,note',
    ...dates.map((date) => `${date},Water,8`),
    `${missedThursday},Water,0,Ill`,
  ];
  const { stdout } = runInspectBackup(table.join('\n'), '--now', '2027-01-14T19:00');
  expect(JSON.parse(stdout)).toEqual({
    habits: [
      {
        name: 'Water',
        mode: 'build',
        goalType: 'count',
        target: 1,
        scheduleType: 'daily',
        startDate: '2026-12-10',
        entries: Object.fromEntries(dates.map((date) => [date, 8])),
        notes: { [missedThursday]: 'Ill' },
        currentStreak: 6,
        bestStreak: 28,
        metDayCount: 34,
        dueDayCount: 35,
        trend: 'flat',
        weakestWeekday: 4,
        offeredRescueTarget: 1,
      },
    ],
  });
});

test('an unreadable file gives its cause on standard error and status 1', () => {
  expect(runInspectBackup('date,habit\n2027-02-30,Run')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(`This file can't be read\nLine 2: “2027-02-30” in “date”`),
  });
});
