import { setCompletion, setEffort, setNote } from '../domain/entries';
import { editRecord } from '../domain/records';
import { Mark, listMarkedPages } from '../domain/summary';
import { selectSummary } from '../store/selectors';

/*
 * Children are deleted at their habit's stamp rather than at the current time,
 * so every device derives the same tombstones.
 */

export const deleteChildEntry = (entry, { updatedAt }) =>
  setEffort(
    setNote(
      setCompletion(entry, { completed: false, rest: false }, updatedAt),
      null,
      updatedAt,
    ),
    null,
    updatedAt,
  );

export const deleteChildRecord = (record, { updatedAt }) =>
  record.deleted ? record : editRecord(record, { deleted: true }, updatedAt);

export const deleteChildren = (transaction, habit) => {
  const { state } = transaction;
  for (const collection of ['rules', 'challenges']) {
    for (const record of transaction.listChildRecords(collection, habit.id)) {
      transaction.putRecord(collection, deleteChildRecord(record, habit));
    }
  }
  for (const page of listMarkedPages(
    selectSummary(state, habit.id),
    Mark.LIVE,
  )) {
    for (const { day } of transaction.listPageEntries(habit.id, page)) {
      transaction.updateEntry(habit.id, day, entry =>
        deleteChildEntry(entry, habit),
      );
    }
  }
};
