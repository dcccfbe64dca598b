import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  Timestamp,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { toEntryDocument, toRecordDocument } from '../../domain/cloudFormat';
import {
  createBlankEntry,
  setCompletion,
  setEffort,
  setNote,
} from '../../domain/entries';
import { createHabit } from '../../domain/habits';
import { createId } from '../../domain/ids';
import { MAX_PAUSE_TIMES } from '../../domain/pauses';
import { createRecord } from '../../domain/records';
import { createRule } from '../../domain/rules';
import { WORKOUT_TYPES } from '../../domain/workoutTypes';
import { emulators } from '../../firebase.json';

const NOW = Date.UTC(2026, 5, 1);

const buildDocuments = userId => {
  const habit = createHabit(
    { name: 'Read' },
    { userId, today: 20605, now: NOW },
  );
  const completed = setCompletion(
    createBlankEntry(habit.id, 20605),
    { completed: true },
    NOW,
  );
  const challenge = {
    habitId: habit.id,
    kind: 'build',
    target: 5,
    windowDays: 7,
    startDate: '2026-06-01',
    status: 'active',
    finishedAt: null,
  };
  return {
    habits: toRecordDocument(habit),
    entries: toEntryDocument(
      setEffort(setNote(completed, 'Park', NOW), 'easy', NOW),
      userId,
    ),
    rules: toRecordDocument(
      createRule(
        habit,
        { type: 'time', timeOfDay: '21:00', weekdays: [1] },
        NOW,
      ),
    ),
    challenges: toRecordDocument(createRecord(challenge, userId, NOW)),
  };
};

const SAMPLES = buildDocuments('sample');

let environment;
let owner;
let userId;
let documents;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-amble-rules',
    firestore: {
      ...emulators.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  userId = createId();
  owner = environment.authenticatedContext(userId).firestore();
});

beforeEach(() => {
  documents = buildDocuments(userId);
});

afterAll(() => environment.cleanup());

const isAllowed = request =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

const getReference = (name, client) =>
  doc(client, 'users', userId, name, documents[name].id);

const canWrite = (name, fields, client = owner) =>
  isAllowed(
    setDoc(
      getReference(name, client),
      { ...documents[name], syncedAt: serverTimestamp(), ...fields },
      { merge: true },
    ),
  );

const listAllowedOperations = async (name, client) => {
  const create = await canWrite(name, {}, client);
  await canWrite(name);
  const results = {
    create,
    get: await isAllowed(getDoc(getReference(name, client))),
    list: await isAllowed(getDocs(collection(client, 'users', userId, name))),
    listAllUsers: await isAllowed(getDocs(collectionGroup(client, name))),
    update: await canWrite(name, { updatedAt: NOW + 1 }, client),
    delete: await isAllowed(deleteDoc(getReference(name, client))),
  };
  return Object.keys(results).filter(operation => results[operation]);
};

const runAsServer = task =>
  environment.withSecurityRulesDisabled(context => task(context.firestore()));

describe.each(Object.keys(SAMPLES))('%s', name => {
  test('the owner can create, read and update, but not delete', async () => {
    expect(await listAllowedOperations(name, owner)).toEqual([
      'create',
      'get',
      'list',
      'update',
    ]);
  });

  test('a stranger can do nothing', async () => {
    expect(
      await listAllowedOperations(
        name,
        environment.authenticatedContext('stranger').firestore(),
      ),
    ).toEqual([]);
  });

  test('a signed-out client can do nothing', async () => {
    expect(
      await listAllowedOperations(
        name,
        environment.unauthenticatedContext().firestore(),
      ),
    ).toEqual([]);
  });

  test('the token of a deleted account can do nothing', async () => {
    await runAsServer(server =>
      setDoc(doc(server, 'deletedUsers', userId), {}),
    );
    const operations = await listAllowedOperations(name, owner);
    await runAsServer(server => deleteDoc(doc(server, 'deletedUsers', userId)));
    expect(operations).toEqual([]);
  });

  test.each([
    { role: 'admin' },
    { plan: 'pro' },
    { isPaid: true },
    { habitOrder: [] },
    { userId: 'stranger' },
    { id: SAMPLES.habits.id.replace(/\w/g, '0') },
    { syncedAt: Timestamp.fromMillis(NOW) },
  ])('%j is refused', async fields => {
    expect(await canWrite(name, fields)).toBe(false);
  });

  test('no field takes a map, or a list that holds one', async () => {
    const acceptedFields = [];
    for (const field of Object.keys(documents[name])) {
      if (
        (await canWrite(name, { [field]: { role: 'admin' } })) ||
        (await canWrite(name, { [field]: [{ role: 'admin' }] }))
      ) {
        acceptedFields.push(field);
      }
    }
    expect(acceptedFields).toEqual([]);
  });

  test('every field is required', async () => {
    const optionalFields = [];
    for (const field of Object.keys(documents[name])) {
      const { [field]: omitted, ...partial } = documents[name];
      if (
        await isAllowed(
          setDoc(getReference(name, owner), {
            ...partial,
            syncedAt: serverTimestamp(),
          }),
        )
      ) {
        optionalFields.push(field);
      }
    }
    expect(optionalFields).toEqual([]);
  });

  test('a write can be repeated', async () => {
    expect([await canWrite(name), await canWrite(name)]).toEqual([true, true]);
  });
});

test.each([
  ['habits', 'name', '🪥'.repeat(60), 'x'.repeat(121)],
  ['habits', 'name', 'R', ''],
  ['habits', 'emoji', '👩🏽‍❤️‍💋‍👨🏿', 'x'.repeat(33)],
  ['habits', 'goalCount', 7, 8],
  ['habits', 'color', '#145EC1', 'blue'],
  ['habits', 'archived', true, 'true'],
  [
    'habits',
    'pauseTimes',
    Array(MAX_PAUSE_TIMES).fill(NOW),
    Array(MAX_PAUSE_TIMES + 1).fill(NOW),
  ],
  ['entries', 'note', '🪥'.repeat(140), 'x'.repeat(281)],
  ['entries', 'date', '2026-12-31', '31/12/2026'],
  ['entries', 'effort', 'impossible', 'extreme'],
  ['entries', 'rest', true, 1],
  ['rules', 'timeOfDay', '23:59', '24:00'],
  ['rules', 'weekdays', [0, 6], [7]],
  ['rules', 'workoutTypes', WORKOUT_TYPES, ['admin']],
  [
    'rules',
    'pauseTimes',
    Array(MAX_PAUSE_TIMES).fill(NOW),
    [...Array(MAX_PAUSE_TIMES - 1).fill(NOW), 'text'],
  ],
  ['challenges', 'windowDays', 90, 91],
  ['challenges', 'target', 7, 8],
  ['challenges', 'status', 'gold', 'platinum'],
])(
  '%s.%s is accepted up to its bound only',
  async (name, field, valid, invalid) => {
    const stampFields = Object.keys(documents[name]).filter(key =>
      /Stamp$|updatedAt/.test(key),
    );
    const newerStamps = Object.fromEntries(
      stampFields.map(key => [key, NOW + 1]),
    );
    await canWrite(name);
    expect(await canWrite(name, { ...newerStamps, [field]: invalid })).toBe(
      false,
    );
    expect(await canWrite(name, { ...newerStamps, [field]: valid })).toBe(true);
  },
);

test.each([
  ['habits', {}, { name: 'Old', updatedAt: NOW - 1 }, false],
  ['habits', {}, { name: 'Tie' }, false],
  ['habits', {}, { deleted: true, updatedAt: NOW - 1 }, true],
  ['habits', { deleted: true }, { deleted: false, updatedAt: NOW + 1 }, false],
  ['rules', {}, { active: false, updatedAt: NOW - 1 }, false],
  ['challenges', { status: 'gold' }, { status: 'ended' }, false],
  ['entries', {}, { completed: false, completionStamp: NOW - 1 }, false],
  ['entries', {}, { completed: false, rest: true }, false],
  [
    'entries',
    {},
    { completed: false, rest: true, completionStamp: NOW + 1 },
    true,
  ],
  [
    'entries',
    {},
    { completionStamp: NOW + 1, note: null, noteStamp: 0 },
    false,
  ],
  ['entries', {}, { effort: 'hard' }, false],
  [
    'entries',
    { autoUndone: true },
    { autoUndone: false, completionStamp: NOW + 1 },
    false,
  ],
])(
  '%s stored with %j, then written with %j: allowed is %s',
  async (name, stored, written, expected) => {
    expect([
      await canWrite(name, stored),
      await canWrite(name, written),
    ]).toEqual([true, expected]);
  },
);

test.each([
  'users/UID',
  'users/UID/layouts/phone',
  'users/UID/roles/admin',
  'deletedUsers/UID',
  'plans/UID',
])('the owner cannot write %s', async path => {
  expect(
    await isAllowed(
      setDoc(doc(owner, path.replace('UID', userId)), { role: 'admin' }),
    ),
  ).toBe(false);
});

test('a user can look up only their own deletion mark', async () => {
  const canRead = id => isAllowed(getDoc(doc(owner, 'deletedUsers', id)));
  expect([await canRead(userId), await canRead('stranger')]).toEqual([
    true,
    false,
  ]);
});
