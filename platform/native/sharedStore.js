import { NativeModules } from 'react-native';

const { AmbleSharedStore } = NativeModules;

export const sharedStore = {
  writeSnapshot: ({ index, habits }) =>
    AmbleSharedStore.writeSnapshot(JSON.stringify({ index, habits })),
  readInbox: async () => JSON.parse(await AmbleSharedStore.readInbox()),
  removeInboxFiles: names => AmbleSharedStore.removeInboxFiles(names),
  quarantineInboxFiles: names => AmbleSharedStore.quarantineInboxFiles(names),
};
